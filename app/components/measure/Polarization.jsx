import { View } from "react-native";

import { polarizationPlot } from "../../../modules/drawing/index.js";
import { describePolarization } from "../../../modules/instruments/index.js";
import { formatAngle, formatShare, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Text from "../Text.jsx";
import Figure from "./Figure.jsx";
import useStyles from "./measure.styles.js";

/** At a mirror or filter, `side` says which light this is: "before" or "after". */
export default function Polarization({ stokes, side }) {
  const styles = useStyles();
  const units = useUnits();
  const { form, degree, angleDeg, ellipticityDeg, hasAxis, turns } = describePolarization(stokes);
  const name = t(`measure:polarization.forms.${form}`);
  const details = [
    t("measure:polarization.degree", { share: formatShare(degree) }),
    hasAxis && t("measure:polarization.axis", { angle: formatAngle(angleDeg, units) }),
    turns && t("measure:polarization.ellipticity", { angle: formatAngle(ellipticityDeg, units) }),
  ];
  return (
    <View style={styles.row}>
      <Figure
        size="dial"
        label={t("measure:polarization.figure")}
        draw={polarizationPlot}
        data={stokes}
      />
      <View style={[styles.stack, styles.fill]}>
        <Text variant="strong">{side ? t(`measure:polarization.${side}`, { name }) : name}</Text>
        <Text numeric variant="detail" tone="muted">
          {details.filter(Boolean).join("\n")}
        </Text>
      </View>
    </View>
  );
}
