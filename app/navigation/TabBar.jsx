import { Image, View } from "react-native";

import mark from "../../assets/mark.png";
import { t } from "../../modules/text/index.js";
import Icon from "../components/Icon.jsx";
import Text from "../components/Text.jsx";
import Touchable from "../components/Touchable.jsx";
import { useTheme } from "../context/ThemeContext.jsx";
import { useHasWindowControls } from "../hooks/useHasWindowControls.js";
import { WINDOW_CONTROLS } from "../theme.js";
import useStyles from "./TabBar.styles.js";
import { TABS } from "./tabs.js";

/** The four tabs: along the bottom of a phone, and down the left edge of a wide screen. */
export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { wide, formFactor } = useTheme();
  const top = insets.top + (useHasWindowControls() ? WINDOW_CONTROLS.height : 0);
  const clearance = wide
    ? { paddingTop: top, paddingLeft: insets.left, paddingBottom: insets.bottom }
    : { paddingBottom: insets.bottom };

  const open = (route) => {
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };

  return (
    <View role="navigation" style={[styles.bar, clearance]}>
      {formFactor === "desktop" && (
        <View style={styles.brand}>
          <Image aria-hidden source={mark} style={styles.mark} />
          <Text variant="heading">{t("shell:appName")}</Text>
        </View>
      )}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, i) => {
          const selected = i === state.index;
          const { icon } = TABS[route.name];
          const tone = selected ? "accent" : "muted";
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={selected}
              ticks
              onPress={() => open(route)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={selected ? icon : `${icon}-outline`} tone={tone} />
              <Text
                variant={formFactor === "desktop" ? "strong" : "caption"}
                tone={tone}
                numberOfLines={1}
              >
                {t(`shell:titles.${route.name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
