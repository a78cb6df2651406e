import { Image, View } from "react-native";

import mark from "../../assets/mark.png";
import Icon from "../components/Icon.jsx";
import Text from "../components/Text.jsx";
import Touchable from "../components/Touchable.jsx";
import { useTheme } from "../context/ThemeContext.jsx";
import useStyles from "./TabBar.styles.js";

const ICONS = {
  Examples: "albums",
  Studio: "prism",
  Puzzles: "extension-puzzle",
  Settings: "settings",
};

/** The four tabs: along the bottom of a phone, and down the left edge of a wide screen. */
export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { wide, formFactor } = useTheme();
  const clearance = wide
    ? { paddingTop: insets.top, paddingLeft: insets.left, paddingBottom: insets.bottom }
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
          <Text variant="heading">Sundog</Text>
        </View>
      )}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, i) => {
          const selected = i === state.index;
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
              <Icon
                name={selected ? ICONS[route.name] : `${ICONS[route.name]}-outline`}
                tone={tone}
              />
              <Text
                variant={formFactor === "desktop" ? "strong" : "caption"}
                tone={tone}
                numberOfLines={1}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
