import { View } from "react-native";

import { MOST_STARS } from "../../../modules/puzzles/index.js";
import { t } from "../../../modules/text/index.js";
import Icon from "../Icon.jsx";
import useStyles from "./puzzles.styles.js";

export default function Stars({ count, small }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t("puzzles:stars", { stars: count, most: MOST_STARS })}
      style={styles.stars}
    >
      {Array.from({ length: MOST_STARS }, (_, i) => (
        <Icon
          key={i}
          name={i < count ? "star" : "star-outline"}
          tone={i < count ? "accent" : "faint"}
          small={small}
        />
      ))}
    </View>
  );
}
