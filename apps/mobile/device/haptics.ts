import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export type Cue = 'tick' | 'success' | 'warning';

export function feel(cue: Cue): void {
  if (cue === 'tick') void selectionAsync();
  else void notificationAsync(NotificationFeedbackType[cue === 'success' ? 'Success' : 'Warning']);
}
