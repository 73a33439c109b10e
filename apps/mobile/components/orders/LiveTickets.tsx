import type { ReactNode } from 'react';

export function LiveTickets(_props: { eventId: string }): ReactNode {
  return null;
}
