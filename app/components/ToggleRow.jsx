import { View } from "react-native";

import useStyles from "./controls.styles.js";
import Row from "./Row.jsx";

/** A Row that is one switch from edge to edge. */
export default function ToggleRow({ value, onChange, ...row }) {
  const styles = useStyles();
  const flip = () => onChange(!value);
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return <Row role="switch" aria-checked={value} ticks onPress={flip} trailing={track} {...row} />;
}
