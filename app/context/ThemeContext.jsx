import { createContext, useContext, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";

import { createTheme, formFactorOf, isWide } from "../theme.js";
import { useServices } from "./ServicesContext.js";

export const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const { hasMouse } = useServices().device;
  const largeText = useSelector((state) => state.settings.textScale === "large");
  const formFactor = formFactorOf({ width, height, hasMouse });
  const wide = isWide({ width, height });
  const theme = useMemo(
    () => createTheme({ formFactor, wide, largeText }),
    [formFactor, wide, largeText],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);
