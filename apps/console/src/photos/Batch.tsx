import { moderatePhotos, palette, type PhotoState, type PhotoVerdict, type QueuedPhoto } from '@arena/shared';
import { Alert, Box, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { client } from '../frame';
import { PhotoCard, type Outcome } from './PhotoCard';

interface BatchProps {
  photos: QueuedPhoto[];
  isLast: boolean;
  onDecided(): unknown;
  onNext(): void;
}

interface Decision {
  ids: string[];
  from: PhotoState;
  to: PhotoVerdict;
}

/** A decided photo keeps its place, where the decision can be reversed. */
export function Batch({ photos, isLast, onDecided, onNext }: BatchProps): ReactElement {
  const [outcomes, setOutcomes] = useState<Record<string, Outcome>>({});
  // A photo counts towards approving the rest only once it is drawn, and while nobody has tried to decide it.
  const [drawn, setDrawn] = useState<string[]>([]);
  const [tried, setTried] = useState<string[]>([]);
  const rest = photos.filter(
    ({ id, state }) => state === 'pending' && drawn.includes(id) && !tried.includes(id),
  );

  async function decide(body: Decision): Promise<void> {
    const states = new Map((await client.call(moderatePhotos, { body })).map(({ id, state }) => [id, state]));
    const decided = body.ids.map((id) => [id, states.get(id) ?? 'deleted']);
    setOutcomes((before) => ({ ...before, ...Object.fromEntries(decided) }));
    onDecided();
  }
  const approveRest = useMutation({
    mutationFn: () => decide({ ids: rest.map(({ id }) => id), from: 'pending', to: 'approved' }),
    onSuccess: onNext,
  });

  return (
    <>
      <Box sx={{ display: 'grid', gap: 1.5, gridTemplateColumns: 'repeat(auto-fill, minmax(210px, 1fr))' }}>
        {photos.map((photo) => (
          <PhotoCard
            key={photo.id}
            photo={photo}
            outcome={outcomes[photo.id]}
            onDrawn={() => setDrawn((ids) => [...ids, photo.id])}
            onDecide={(from, to) => {
              setTried((ids) => [...ids, photo.id]);
              return decide({ ids: [photo.id], from, to });
            }}
          />
        ))}
      </Box>
      {approveRest.error && <Alert severity="error">{approveRest.error.message}</Alert>}
      <Stack
        direction="row"
        justifyContent="flex-end"
        gap={1}
        sx={{ pt: 2, borderTop: `1px solid ${palette.hairline}` }}
      >
        <Button variant="outlined" onClick={onNext}>
          {isLast ? 'Check for more' : 'Next page'}
        </Button>
        {rest.length > 0 && (
          <Button variant="contained" loading={approveRest.isPending} onClick={() => approveRest.mutate()}>
            Approve the remaining {rest.length}
          </Button>
        )}
      </Stack>
    </>
  );
}
