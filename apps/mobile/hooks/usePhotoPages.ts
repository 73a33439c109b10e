import type { PhotoPage } from '@arena/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { pageWithout, type PhotoFeed } from '../stores/photos';
import { useAction, type Action } from './useAction';

export interface PhotoPages {
  shown: PhotoPage | undefined;
  /** Whether newer photos are being held back, so that the grid does not move under a thumb. */
  hasNewer: boolean;
  loadMore: Action<[], void>;
  backToTop: () => void;
  drop: (id: string) => void;
}

/** The first page stays live until a second is loaded. From then the list only grows at its end. */
export function usePhotoPages({ first, fetchAfter }: PhotoFeed): PhotoPages {
  const [longer, setLonger] = useState<PhotoPage>();
  const shown = longer ?? first.data;
  const newest = first.data?.photos[0];
  const loadMore = useAction(async () => {
    if (!shown?.next) return;
    const { photos, next } = await fetchAfter(shown.next);
    setLonger((latest = shown) => ({ photos: [...latest.photos, ...photos], next }));
  });
  const backToTop = useCallback(() => setLonger(undefined), []);
  useFocusEffect(backToTop);
  return {
    shown,
    hasNewer: Boolean(newest && longer?.photos.every(({ id }) => id !== newest.id)),
    loadMore,
    backToTop,
    drop: (id) => setLonger((latest) => latest && pageWithout(latest, id)),
  };
}
