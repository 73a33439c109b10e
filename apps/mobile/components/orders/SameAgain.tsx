import type { ReactNode } from 'react';

export function SameAgain(_props: { eventId: string }): ReactNode {
  return null;
}
