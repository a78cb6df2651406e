import { View } from "react-native";

import { snellsLaw } from "../../../modules/instruments/index.js";
import { elementName } from "../../../modules/scheme/index.js";
import {
  formatAmount,
  formatAngle,
  formatFixed,
  formatShare,
} from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Text from "../Text.jsx";
import useStyles from "./FaceReading.styles.js";
import Metrics from "./Metrics.jsx";
import Polarization from "./Polarization.jsx";

// The first is the widest, for an angle in radians.
const COLUMNS = ["41%", "30%", "28%"];

/** On a narrow panel the line then breaks only between its two sides. */
const unbroken = (sum) => sum.replace(/ (?![=≠>])/g, "\u00a0");

export default function FaceReading({ reading, elements }) {
  const { face, wavelengthNm, endIntensity, stokes } = reading;
  const styles = useStyles();
  const units = useUnits();
  const incidence = formatAngle(face.incidenceDeg, units);
  const coating = face.isInterface && face.element.props.coated ? ", which is coated" : "";
  const title = (
    <Text variant="control" tone="muted">
      {`${formatAmount(wavelengthNm, "nm")} at ${elementName(face.element, elements)}${coating}`}
    </Text>
  );
  if (!face.isInterface) {
    return (
      <>
        {title}
        <Metrics
          announced
          readings={{ Incidence: incidence, Intensity: formatShare(endIntensity) }}
        />
        <Polarization stokes={stokes} />
      </>
    );
  }

  const { sum, note } = snellsLaw(face, units);
  const refraction = face.refractionDeg === null ? "None" : formatAngle(face.refractionDeg, units);
  return (
    <>
      {title}
      <Metrics
        announced
        columns={COLUMNS}
        readings={{
          "Incidence θ₁": incidence,
          "Index n₁": formatFixed(face.n1, 4),
          Rs: formatShare(face.Rs),
          "Refraction θ₂": refraction,
          "Index n₂": formatFixed(face.n2, 4),
          Rp: formatShare(face.Rp),
        }}
      />
      <View style={styles.law}>
        <Text numeric variant="strong">
          {unbroken(sum)}
        </Text>
        <Text variant="detail" tone="muted">
          {note}
        </Text>
      </View>
    </>
  );
}
