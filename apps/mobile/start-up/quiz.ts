import { watchWins } from '../stores/prizes';
import type { PushSource } from '../stores/push-channel';

/** Polled by the `PushChannel` while someone is signed in. */
export const quizPushSources: PushSource[] = [watchWins];
