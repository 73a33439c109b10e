import { savedStore } from '../frame/saved-store';

/** By the id of a competition or poll: the words of the option that is chosen and not yet sent. */
const useDrafts = savedStore('contest-drafts', {} as Record<string, string | undefined>, { personal: true });

/** Undefined too when an editor has since taken that option away. */
export function useDraftChoice(id: string, options: readonly string[] | null): string | undefined {
  const draft = useDrafts((drafts) => drafts[id]);
  return options?.find((option) => option === draft);
}

export const draftChoice = (id: string, option: string): void => void useDrafts.setState({ [id]: option });

export const dropDraft = (id: string): void =>
  void useDrafts.setState(({ [id]: _sent, ...rest }) => rest, true);
