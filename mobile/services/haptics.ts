import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** A phone that cannot vibrate loses nothing: the screen says the same. */
export function buzz(news: 'good' | 'bad'): void {
  const type = news === 'good' ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning;
  notificationAsync(type).catch(() => undefined);
}
