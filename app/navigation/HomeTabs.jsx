import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useState } from "react";
import { Platform } from "react-native";

import { t } from "../../modules/text/index.js";
import FileDrop from "../components/library/FileDrop.jsx";
import { useLanguage } from "../context/LanguageContext.jsx";
import { useTheme } from "../context/ThemeContext.jsx";
import { useIncomingLinks } from "../hooks/library/useIncomingLinks.js";
import { useBackToStudio } from "../hooks/library/useOpenInStudio.js";
import { useStorageProblems } from "../hooks/library/useStorageProblems.js";
import { useLanguageChanges } from "./useLanguageChanges.js";
import { useSetting } from "../hooks/useSetting.js";
import TabBar from "./TabBar.jsx";
import TabPage from "./TabPage.jsx";
import { TABS } from "./tabs.js";
import { usePreloading } from "./usePreloading.js";

const Tabs = createBottomTabNavigator();

// A browser's Back retraces every step; Android's returns to the first tab, then leaves the app.
const BACK_BEHAVIOR = Platform.OS === "web" ? "fullHistory" : "initialRoute";

export default function HomeTabs({ navigation }) {
  const { wide } = useTheme();
  const [lastTab, setLastTab] = useSetting("lastTab");
  const [firstTab] = useState(Object.hasOwn(TABS, lastTab) ? lastTab : undefined);
  const { locale } = useLanguage().shown;
  const isOpeningLaunchLink = useIncomingLinks();
  // The other tabs keep words that they have worked out, so they start afresh in a new language.
  const layOut = ({ route, children }) => (
    <TabPage
      key={route.name === "settings" ? route.name : locale}
      isPassedOver={isOpeningLaunchLink}
    >
      {children}
    </TabPage>
  );
  usePreloading({ startsAtTab: navigation.isFocused() && !isOpeningLaunchLink });
  useLanguageChanges();
  useStorageProblems();
  useBackToStudio();
  return (
    <>
      <Tabs.Navigator
        initialRouteName={firstTab}
        backBehavior={BACK_BEHAVIOR}
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={layOut}
        screenOptions={({ route }) => ({
          title: t(`shell:titles.${route.name}`),
          headerShown: false,
          tabBarPosition: wide ? "left" : "bottom",
        })}
        screenListeners={({ route }) => ({ tabPress: () => setLastTab(route.name) })}
      >
        {Object.entries(TABS).map(([name, { getScreen }]) => (
          <Tabs.Screen key={name} name={name} getComponent={getScreen} />
        ))}
      </Tabs.Navigator>
      <FileDrop />
    </>
  );
}
