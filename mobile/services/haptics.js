import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a motor rejects these, and nothing depends on them.
const quietly = (feedback) => void Promise.allSettled([feedback]);

export const haptics = {
  select: () => quietly(selectionAsync()),
  success: () => quietly(notificationAsync(NotificationFeedbackType.Success)),
  error: () => quietly(notificationAsync(NotificationFeedbackType.Error)),
};
