import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export const haptics = {
  // On Android a "selection" runs the motor for 50 ms, so the ruler's ticks would be one long buzz.
  tick: () =>
    Platform.OS === "android"
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync(),
  thud: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};
