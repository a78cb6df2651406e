import { createContext, useContext, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";

import { ENGLISH } from "../../modules/text/index.js";
import { createTheme, facesFor, formFactorOf, isWide } from "../theme.js";
import { useLanguage } from "./LanguageContext.jsx";
import { useServices } from "./ServicesContext.js";

export const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const { hasMouse } = useServices().device;
  const largeText = useSelector((state) => state.settings.textScale === "large");
  const faces = facesFor(useLanguage()?.shown ?? ENGLISH);
  const formFactor = formFactorOf({ width, height, hasMouse });
  const wide = isWide({ width, height });
  const theme = useMemo(
    () => createTheme({ formFactor, wide, largeText, faces }),
    [formFactor, wide, largeText, faces],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);
