import { PHOTO_LIMITS, type PhotoPile } from '@arena/shared';

export const PILES: Record<PhotoPile, { label: string; emptyTitle: string; empty: string }> = {
  pending: {
    label: 'Waiting',
    emptyTitle: 'Nothing is waiting',
    empty: 'New photos appear here by themselves. No fan sees one until it is approved.',
  },
  reported: {
    label: 'Reported',
    emptyTitle: 'No reports to answer',
    empty: 'A photo that a fan reports stays on the wall until you keep it or take it down.',
  },
  approved: {
    label: 'On the wall',
    emptyTitle: 'The wall is empty',
    empty: 'Photos that you approve appear here.',
  },
  rejected: {
    label: 'Rejected',
    emptyTitle: 'Nothing has been rejected',
    empty: `A rejected photo can be put back for ${PHOTO_LIMITS.rejectedDays} days, and is then deleted.`,
  },
};
