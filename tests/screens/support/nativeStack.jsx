import { useEffect } from "react";

const screens = jest.requireActual("react-native-screens");
const optionsById = new Map();

/** A screen of the native stack that lets a test see the options that it was given. */
export function ScreenStackItem(options) {
  const { screenId, fullScreenSwipeEnabled, preventNativeDismiss } = options;
  useEffect(() => () => void optionsById.delete(screenId), [screenId]);
  useEffect(() => void optionsById.set(screenId, { fullScreenSwipeEnabled, preventNativeDismiss }));
  return <screens.ScreenStackItem {...options} />;
}

/** How iOS is told to treat a swipe back from the screen in front. */
export const swipeOptions = () => [...optionsById.values()].at(-1);
