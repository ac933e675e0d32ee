import * as Haptics from 'expo-haptics';

// A device with no vibration motor is not an error.
const ignore = () => {};

export const haptics = {
  select: () => void Haptics.selectionAsync().catch(ignore),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
