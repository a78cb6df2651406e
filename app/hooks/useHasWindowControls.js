import { Dimensions, Platform, useWindowDimensions } from "react-native";

const FIRST_IPADOS_WITH_CONTROLS = 26;

/** Whether an iPad draws a window's buttons over its top left corner, which no safe inset allows for. */
export function useHasWindowControls() {
  const { width, height } = useWindowDimensions();
  if (!Platform.isPad || parseInt(Platform.Version, 10) < FIRST_IPADOS_WITH_CONTROLS) return false;
  const screen = Dimensions.get("screen");
  return width < screen.width || height < screen.height;
}
