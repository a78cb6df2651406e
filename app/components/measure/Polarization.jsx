import { View } from "react-native";

import { polarizationPlot } from "../../../modules/drawing/index.js";
import { describePolarization } from "../../../modules/instruments/index.js";
import { formatAngle, formatShare } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Text from "../Text.jsx";
import Figure from "./Figure.jsx";
import useStyles from "./tools.styles.js";

export default function Polarization({ stokes }) {
  const styles = useStyles();
  const units = useUnits();
  const { name, degree, angleDeg, ellipticityDeg, hasAxis, turns } = describePolarization(stokes);
  const ellipse = [
    hasAxis && `Axis ${formatAngle(angleDeg, units)}`,
    turns && `Ellipticity ${formatAngle(ellipticityDeg, units)}`,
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
