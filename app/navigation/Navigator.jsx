import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import { useMemo } from "react";

import { useServices } from "../context/ServicesContext.js";
import { COLORS } from "../theme.js";
import { createAddresses } from "./addresses.js";
import HomeTabs from "./HomeTabs.jsx";

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.page, primary: COLORS.accent },
};

const PAGE_TITLE = {
  formatter: (options, route) => `${options?.title ?? route?.name} · Sundog`,
};

export default function Navigator() {
  const { sitePath } = useServices().device;
  const addresses = useMemo(() => createAddresses(sitePath), [sitePath]);
  return (
    <NavigationContainer
      theme={THEME}
      linking={addresses}
      documentTitle={PAGE_TITLE}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
