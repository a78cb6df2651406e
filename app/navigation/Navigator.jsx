import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useMemo, useState } from "react";

import ErrorBoundary from "../components/ErrorBoundary.jsx";
import { useServices } from "../context/ServicesContext.js";
import AboutScreen from "../screens/AboutScreen.jsx";
import EditorScreen from "../screens/EditorScreen.jsx";
import ExampleScreen from "../screens/ExampleScreen.jsx";
import PuzzleScreen from "../screens/PuzzleScreen.jsx";
import ViewerScreen from "../screens/ViewerScreen.jsx";
import { COLORS } from "../theme.js";
import { createAddresses } from "./addresses.js";
import HomeTabs from "./HomeTabs.jsx";

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.page, primary: COLORS.accent },
};

// From iOS 26 a swipe anywhere goes back, which would take drags from the ruler and the 3D view.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const PAGE_TITLE = {
  formatter: (options, route) => `${options?.title ?? route?.name} · Sundog`,
};

// After a failure, the address still names the screen that failed.
const STUDIO_HOME = { routes: [{ name: "Home", state: { routes: [{ name: "Studio" }] } }] };

export default function Navigator() {
  const { sitePath } = useServices().device;
  const addresses = useMemo(() => createAddresses(sitePath), [sitePath]);
  const [restarted, setRestarted] = useState(false);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ErrorBoundary onRestart={() => setRestarted(true)}>
      <NavigationContainer
        theme={THEME}
        linking={addresses}
        documentTitle={PAGE_TITLE}
        initialState={restarted ? STUDIO_HOME : undefined}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Example" component={ExampleScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="Viewer" component={ViewerScreen} options={{ title: "3D view" }} />
          <Stack.Screen name="Puzzle" component={PuzzleScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
