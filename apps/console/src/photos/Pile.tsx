import { listPhotoPile, type Bookmark, type PhotoPile } from '@arena/shared';
import PhotosIcon from '@mui/icons-material/PhotoLibraryOutlined';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { client, Loaded, NothingHere } from '../frame';
import { Batch } from './Batch';
import { PILES } from './piles';

interface PileProps {
  eventId: string;
  pile: PhotoPile;
  onDecided(): unknown;
}

/** One page at a time. A page that holds photos is never refreshed, so none can slip in under a click. */
export function Pile({ eventId, pile, onDecided }: PileProps): ReactElement {
  const [page, setPage] = useState<{ turn: number; after: Partial<Bookmark> }>({ turn: 0, after: {} });
  const query = useQuery({
    queryKey: [listPhotoPile.path, eventId, pile, page],
    queryFn: () => client.call(listPhotoPile, { params: { eventId, pile }, query: page.after }),
    gcTime: 0,
    staleTime: Infinity,
    refetchInterval: ({ state }) => !state.data?.photos.length && 5000,
  });

  function turnTo(after: Bookmark | null): void {
    setPage({ turn: page.turn + 1, after: after ?? {} });
    scrollTo(0, 0);
  }
  // Colleagues have cleared the pages that followed, but there may be some left before.
  if (page.after.at && query.data?.photos.length === 0) setPage({ turn: page.turn + 1, after: {} });

  return (
    <Loaded query={query}>
      {({ photos, next }) =>
        photos.length === 0 ? (
          <NothingHere icon={PhotosIcon} title={PILES[pile].emptyTitle}>
            {PILES[pile].empty}
          </NothingHere>
        ) : (
          <Batch
            key={page.turn}
            photos={photos}
            isLast={!next}
            onDecided={onDecided}
            onNext={() => turnTo(next)}
          />
        )
      }
    </Loaded>
  );
}
