import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

export function feelWrongAnswer(): void {
  if (Platform.OS !== 'web') notificationAsync(NotificationFeedbackType.Warning).catch(() => undefined);
}
