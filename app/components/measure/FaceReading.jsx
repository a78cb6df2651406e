import { View } from "react-native";

import { snellsLaw } from "../../../modules/instruments/index.js";
import { elementName } from "../../../modules/kinds/index.js";
import {
  formatAmount,
  formatAngle,
  formatFixed,
  formatShare,
  say,
  t,
} from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Text from "../Text.jsx";
import useStyles from "./measure.styles.js";
import Metrics from "./Metrics.jsx";
import Remark from "./Remark.jsx";
import Polarization from "./Polarization.jsx";

/** On a narrow panel the line then breaks only between its two sides. */
const unbroken = (sum) => sum.replace(/ (?![=≠>])/g, "\u00a0");

function Interface({ face }) {
  const styles = useStyles();
  const units = useUnits();
  const { sum, note } = snellsLaw(face, units);
  return (
    <>
      <Metrics
        announced
        halves
        readings={{
          incidence: formatAngle(face.incidenceDeg, units),
          refraction:
            face.refractionDeg === null
              ? t("measure:probe.none")
              : formatAngle(face.refractionDeg, units),
          indexBefore: formatFixed(face.n1, 4),
          indexAfter: formatFixed(face.n2, 4),
          reflectanceS: formatShare(face.Rs),
          reflectanceP: formatShare(face.Rp),
        }}
      />
      <View style={styles.law}>
        <Text numeric variant="strong">
          {unbroken(sum)}
        </Text>
        <Remark>{say(note)}</Remark>
      </View>
      <Remark>{t("measure:probe.reflectance")}</Remark>
    </>
  );
}

/** A mirror, filter or screen: the light on each side of it. */
function SheetReading({ face, endIntensity, stokes, leaving }) {
  const units = useUnits();
  return (
    <>
      <Metrics
        announced
        halves
        readings={{
          intensityBefore: formatShare(endIntensity),
          intensityAfter: leaving && formatShare(leaving.intensity),
          incidence: formatAngle(face.incidenceDeg, units),
        }}
      />
      <Polarization stokes={stokes} side="before" />
      {leaving?.stokes && <Polarization stokes={leaving.stokes} side="after" />}
    </>
  );
}

export default function FaceReading({ reading, rays }) {
  const { isInterface, element } = reading.face;
  const Figures = isInterface ? Interface : SheetReading;
  return (
    <>
      <Text variant="control" tone="muted">
        {t(isInterface && element.props.coated ? "measure:probe.atCoated" : "measure:probe.at", {
          wavelength: formatAmount(reading.wavelengthNm, "nm"),
          name: elementName(element, rays.elements),
        })}
      </Text>
      <Figures {...reading} />
    </>
  );
}
