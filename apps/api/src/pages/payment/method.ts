import type { Html } from '../html';
import type { Page } from '../layout';

/** The part of the payment page that differs by processor. */
export interface PayingMethod extends Pick<Page, 'allow'> {
  form: Html;
  challenge: Html;
  /** Follows the page's own script, and calls its `start`, `pay` and `send`. */
  script: string;
}
