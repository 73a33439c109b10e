import {
  postPhoto,
  type ArenaEvent,
  type CallInput,
  type EventType,
  type FrameId,
  type Photo,
} from '@arena/shared';
import { randomUUID } from 'expo-crypto';
import { client } from '../config/client';
import { keepDraftFile, readDraftFile, removeDraftFile } from '../device/draft-file';
import { shrinkToJpeg } from '../device/pictures';
import { refusal } from './frame/failure';
import { savedStore } from './frame/saved-store';
import { showPosted } from './photos';

export interface PhotoDraft extends Pick<
  Photo,
  'eventId' | 'eventTitle' | 'accent' | 'frameId' | 'width' | 'height'
> {
  /** Saved with the picture, so that posting again after a lost reply makes no second photo. */
  key: string;
  eventType: EventType;
  file: string;
  agreed: boolean;
}

/** Time for half a megabyte on one bar of signal. */
const UPLOAD_MS = 90_000;

const useDraft = savedStore('photo-draft', { draft: null as PhotoDraft | null }, { personal: true });

// However a draft ends (posted, retaken, or signed out), its file goes with it.
useDraft.subscribe(({ draft }, { draft: before }) => {
  if (before && before.key !== draft?.key) removeDraftFile(before.file);
});

export const usePhotoDraft = (): PhotoDraft | null => useDraft((state) => state.draft);

export async function startPhotoDraft(uri: string, event: ArenaEvent, frameId: FrameId): Promise<void> {
  const { width, height, ...jpeg } = await shrinkToJpeg(uri).catch(() => {
    throw refusal('unreadable', 'That picture could not be read. Try another.');
  });
  const key = randomUUID();
  const file = await keepDraftFile(jpeg.uri, key);
  const { id: eventId, title: eventTitle, type: eventType, accent } = event;
  await useDraft.save({
    draft: { key, file, width, height, frameId, eventId, eventTitle, eventType, accent, agreed: false },
  });
}

export function changePhotoDraft(change: Partial<Pick<PhotoDraft, 'frameId' | 'agreed'>>): void {
  useDraft.setState(({ draft }) => ({ draft: draft && { ...draft, ...change } }));
}

export const discardPhotoDraft = (): Promise<void> => useDraft.save({ draft: null });

/** The draft is kept until the server says that it holds the photo. `onPosted` is called just before it goes. */
export async function postPhotoDraft(
  { key, file, eventId, frameId }: PhotoDraft,
  onPosted: () => void,
): Promise<void> {
  const query: CallInput<typeof postPhoto>['query'] = { key, eventId, frameId, terms: 'accepted' };
  const photo = await client.send<Photo>({
    method: postPhoto.method,
    url: postPhoto.path,
    params: query,
    data: await readDraftFile(file),
    headers: { 'content-type': 'image/jpeg' },
    timeout: UPLOAD_MS,
  });
  showPosted(photo);
  onPosted();
  // The fan may have left and taken another while this one was on its way.
  if (useDraft.getState().draft?.key === key) await discardPhotoDraft();
}
