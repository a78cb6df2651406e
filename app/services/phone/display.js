import { StatusBar } from "expo-status-bar";
import { AccessibilityInfo } from "react-native";

import { keepAwake } from "../keepAwake.js";

function takeOver() {
  StatusBar.setHidden(true);
  const allowSleep = keepAwake();
  return () => {
    StatusBar.setHidden(false);
    allowSleep();
  };
}

export function createDisplay() {
  let isReduced = false;
  const keep = (isOn) => (isReduced = isOn);
  AccessibilityInfo.isReduceMotionEnabled().then(keep);
  AccessibilityInfo.addEventListener("reduceMotionChanged", keep);
  return { takeOver, toggleFullScreen: null, reducesMotion: () => isReduced };
}
