import { View } from "react-native";

import {
  formatAngle,
  formatFixed,
  formatShare,
  snellsLaw,
} from "../../../modules/instruments/index.js";
import { elementName } from "../../../modules/scheme/index.js";
import { useSetting } from "../../hooks/useSetting.js";
import SectionLabel from "../SectionLabel.jsx";
import Text from "../Text.jsx";
import useStyles from "./FaceReading.styles.js";
import Metrics from "./Metrics.jsx";
import Polarization from "./Polarization.jsx";

export default function FaceReading({ reading: { face, endIntensity, stokes }, elements }) {
  const styles = useStyles();
  const [angleUnit] = useSetting("angleUnit");
  const incidence = formatAngle(face.incidenceDeg, angleUnit);
  if (!face.isInterface) {
    return (
      <>
        <SectionLabel>{`Arriving at ${elementName(face.element, elements)}`}</SectionLabel>
        <Metrics
          announced
          readings={{ Incidence: incidence, Intensity: formatShare(endIntensity) }}
        />
        <Polarization stokes={stokes} />
      </>
    );
  }

  const { sum, note } = snellsLaw(face, angleUnit);
  const refraction =
    face.refractionDeg === null ? "None" : formatAngle(face.refractionDeg, angleUnit);
  return (
    <>
      <Metrics
        announced
        thirds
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
          {sum}
        </Text>
        <Text variant="detail" tone="muted">
          {note}
        </Text>
      </View>
    </>
  );
}
