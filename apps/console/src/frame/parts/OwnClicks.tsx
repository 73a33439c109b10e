import type { ReactElement, ReactNode } from 'react';

/** Keeps clicks on a button, and in the dialog that it opens, from also opening the table row that holds it. */
export const OwnClicks = ({ children }: { children: ReactNode }): ReactElement => (
  <span style={{ display: 'contents' }} onClick={(click) => click.stopPropagation()}>
    {children}
  </span>
);
