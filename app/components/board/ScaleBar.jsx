import { memo } from "react";
import { View } from "react-native";

import { scaleBarOf, stretchName } from "../../../modules/drawing/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Text from "../Text.jsx";
import useStyles from "./board.styles.js";

export default memo(function ScaleBar({ zoom, stretch, indent }) {
  const styles = useStyles();
  const { name, width } = scaleBarOf(zoom, useUnits());
  return (
    <View testID="scale-bar" style={[styles.scale, { marginLeft: indent }]}>
      <View style={[styles.scaleBar, { width }]} />
      <Text variant="caption" tone="muted" numeric>
        {name}
      </Text>
      {stretch > 1 && (
        <Text variant="caption" numeric style={styles.stretch}>
          {stretchName(stretch)}
        </Text>
      )}
    </View>
  );
});
