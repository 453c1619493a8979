import * as Haptics from 'expo-haptics';

export const hapticTick = (): void => void Haptics.selectionAsync();
export const hapticSuccess = (): void =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
