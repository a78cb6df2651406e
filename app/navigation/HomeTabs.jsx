import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useState } from "react";

import { useTheme } from "../context/ThemeContext.jsx";
import { useArrivals } from "../hooks/useArrivals.js";
import { useSetting } from "../hooks/useSetting.js";
import { useStorageProblems } from "../hooks/useStorageProblems.js";
import ExamplesScreen from "../screens/ExamplesScreen.jsx";
import PuzzlesScreen from "../screens/PuzzlesScreen.jsx";
import SettingsScreen from "../screens/SettingsScreen.jsx";
import StudioScreen from "../screens/StudioScreen.jsx";
import TabBar from "./TabBar.jsx";

const Tabs = createBottomTabNavigator();

const SCREENS = {
  Examples: ExamplesScreen,
  Studio: StudioScreen,
  Puzzles: PuzzlesScreen,
  Settings: SettingsScreen,
};

export default function HomeTabs() {
  const { wide } = useTheme();
  const [lastTab, setLastTab] = useSetting("lastTab");
  const [firstTab] = useState(lastTab in SCREENS ? lastTab : undefined);
  useArrivals();
  useStorageProblems();
  return (
    <Tabs.Navigator
      initialRouteName={firstTab}
      backBehavior="fullHistory"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? "left" : "bottom" }}
      screenListeners={({ route }) => ({ tabPress: () => setLastTab(route.name) })}
    >
      {Object.entries(SCREENS).map(([name, screen]) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
    </Tabs.Navigator>
  );
}
