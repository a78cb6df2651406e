import { StatusBar } from "expo-status-bar";

import { keepAwake } from "../keepAwake.js";

export const display = {
  takeOver() {
    StatusBar.setHidden(true);
    const allowSleep = keepAwake();
    return () => {
      StatusBar.setHidden(false);
      allowSleep();
    };
  },
  toggleFullScreen: null,
};
