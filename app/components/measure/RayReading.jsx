import { describeWave } from "../../../modules/instruments/index.js";
import { elementName } from "../../../modules/kinds/index.js";
import {
  formatAmount,
  formatAngle,
  formatFixed,
  formatLength,
  formatShare,
  t,
} from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Text from "../Text.jsx";
import Metrics from "./Metrics.jsx";
import Remark from "./Remark.jsx";
import Polarization from "./Polarization.jsx";

export default function RayReading({ reading, rays }) {
  const units = useUnits();
  const { segment, source, medium, wavelengthNm, intensity, deviationDeg, stokes } = reading;
  const wave = describeWave(rays, segment);
  const nameOf = (element) => element && elementName(element, rays.elements);
  return (
    <>
      <Text variant="control" tone="muted">
        {t(medium ? "measure:probe.inMedium" : "measure:probe.inAir", {
          source: nameOf(source),
          medium: nameOf(medium),
        })}
      </Text>
      <Metrics
        announced
        readings={{
          wavelength: formatAmount(wavelengthNm, "nm"),
          intensity: formatShare(intensity),
          deviation: formatAngle(deviationDeg, units),
        }}
      />
      <Polarization stokes={stokes} />
      <Metrics
        halves
        readings={{
          speed: t("measure:probe.speed", { value: formatFixed(wave.speedMPerS / 1e8, 3) }),
          frequency: t("measure:probe.frequency", {
            value: formatFixed(wave.frequencyHz / 1e14, 3),
          }),
          wavelengthInMedium: formatAmount(wave.wavelengthNm, "nm", units, { digits: 5 }),
          opticalPath: wave.pathEnd && formatLength(wave.opticalPathMm, units),
        }}
      />
      <Remark>{t("measure:probe.waveLaw")}</Remark>
      {wave.pathEnd && (
        <Remark>{t("measure:probe.opticalPath", { name: nameOf(wave.pathEnd) })}</Remark>
      )}
    </>
  );
}
