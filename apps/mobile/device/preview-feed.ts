import type { HomePreview } from '@arena/shared';

/** Only a browser can be framed by the console, so a phone is sent nothing. */
export const watchPreview =
  (_onPreview: (preview: HomePreview) => void): (() => void) =>
  () => {};
