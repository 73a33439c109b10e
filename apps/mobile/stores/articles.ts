import { getArticle, listDiscover, listNews, type Article } from '@arena/shared';
import { useBrowsedVenueId } from './browsed-venue';
import { isWithdrawn } from './events';
import { savedCopies, type Copy } from './frame/saved-copies';

export const discoverLists = savedCopies(listDiscover, { keep: 2 });
export const newsPages = savedCopies(listNews, { keep: 4 });
const articles = savedCopies(getArticle, { keep: 20 });

/** A Discover article opens at once, and with no signal, because the saved list holds the whole of it. */
export function useArticle(id: string): Copy<Article> {
  const venueId = useBrowsedVenueId();
  const listed = discoverLists.useSaved(venueId ? { params: { venueId } } : null);
  const copy = articles.useCopy({ params: { id } });
  const fromList = listed?.find((article) => article.id === id);
  // With no signal, the list is the more likely of the two to have been refreshed lately.
  const data = copy.failure ? (fromList ?? copy.data) : (copy.data ?? fromList);
  return isWithdrawn(copy) ? copy : { ...copy, data };
}
