import type { ReactNode } from 'react';

export function PastOrderLinks(_props: { eventId: string }): ReactNode {
  return null;
}
