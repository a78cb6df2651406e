import { Children } from "react";
import { View } from "react-native";

import useStyles from "./layout.styles.js";
import SectionLabel from "./SectionLabel.jsx";

/** A grouped card, with a hairline between its children and an optional label above. */
export default function Section({ title, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      {title && <SectionLabel>{title}</SectionLabel>}
      <View style={styles.card}>
        {Children.toArray(children).map((child, i) => (
          <View key={child.key} style={i > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}
