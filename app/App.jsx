import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";

import LiveRegion from "./components/LiveRegion.jsx";
import SecondTapCover from "./components/SecondTapCover.jsx";
import ImageExporter from "./components/share/ImageExporter.jsx";
import { ImageExportsProvider } from "./context/ImageExportsContext.jsx";
import { LanguageProvider, preloadLanguage } from "./context/LanguageContext.jsx";
import { MessagesProvider } from "./context/MessagesContext.jsx";
import { ServicesContext } from "./context/ServicesContext.js";
import { TapsProvider } from "./context/TapsContext.jsx";
import { ThemeProvider } from "./context/ThemeContext.jsx";
import { TypingProvider } from "./context/TypingContext.jsx";
import Navigator from "./navigation/Navigator.jsx";
import { createAppStore } from "./store/index.js";
import { FONTS } from "./theme.js";

const FONT_FILES = {
  [FONTS.medium]: Inter_500Medium,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** The whole app. It reaches the platform only through the `services` that it is handed. */
export default function App({ services }) {
  const [{ store, persistor, watch }] = useState(() => createAppStore(services));
  useEffect(() => preloadLanguage(services), [services]);
  useEffect(() => watch(), [watch]);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ComputeHost = services.compute.Host;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PersistGate persistor={persistor}>
          <LanguageProvider>
            {(fontsLoaded || fontError) && (
              <SafeAreaProvider>
                <ThemeProvider>
                  <MessagesProvider>
                    <StatusBar style="light" />
                    <TapsProvider>
                      <TypingProvider>
                        <ImageExportsProvider>
                          <Navigator />
                          <ImageExporter />
                        </ImageExportsProvider>
                      </TypingProvider>
                      <SecondTapCover />
                    </TapsProvider>
                    <LiveRegion />
                    {ComputeHost && <ComputeHost />}
                  </MessagesProvider>
                </ThemeProvider>
              </SafeAreaProvider>
            )}
          </LanguageProvider>
        </PersistGate>
      </StoreProvider>
    </ServicesContext>
  );
}
