import * as Haptics from 'expo-haptics';

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;

export const haptics = {
  select: (): void => void Haptics.selectionAsync(),
  success: (): void => void Haptics.notificationAsync(Success),
  warning: (): void => void Haptics.notificationAsync(Warning),
  failure: (): void => void Haptics.notificationAsync(Failure),
};
