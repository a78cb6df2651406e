import * as Haptics from "expo-haptics";

export const haptics = {
  tick: () => Haptics.selectionAsync(),
  thud: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};
