import { View } from "react-native";

import { polarizationPlot } from "../../../modules/drawing/index.js";
import {
  describePolarization,
  formatAngle,
  formatShare,
} from "../../../modules/instruments/index.js";
import { useSetting } from "../../hooks/useSetting.js";
import Text from "../Text.jsx";
import Figure from "./Figure.jsx";
import useStyles from "./tools.styles.js";

export default function Polarization({ stokes }) {
  const styles = useStyles();
  const [angleUnit] = useSetting("angleUnit");
  const { name, degree, angleDeg, ellipticityDeg, hasAxis, turns } = describePolarization(stokes);
  const ellipse = [
    hasAxis && `Axis ${formatAngle(angleDeg, angleUnit)}`,
    turns && `Ellipticity ${formatAngle(ellipticityDeg, angleUnit)}`,
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      <Figure size="dial" label="Polarization ellipse" draw={polarizationPlot} data={stokes} />
      <View style={[styles.stack, styles.fill]}>
        <Text variant="strong">{name}</Text>
        <Text numeric variant="detail" tone="muted">
          {[`${formatShare(degree)} polarized`, ...ellipse].join("\n")}
        </Text>
      </View>
    </View>
  );
}
