import { elementName } from "../../../modules/scheme/index.js";
import { formatAmount, formatAngle, formatShare } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Text from "../Text.jsx";
import Metrics from "./Metrics.jsx";
import Polarization from "./Polarization.jsx";

export default function RayReading({ reading, elements }) {
  const units = useUnits();
  const { source, medium, wavelengthNm, intensity, deviationDeg, stokes } = reading;
  const place = medium ? elementName(medium, elements) : "air";
  return (
    <>
      <Text
        variant="control"
        tone="muted"
      >{`Ray from ${elementName(source, elements)}, in ${place}`}</Text>
      <Metrics
        announced
        readings={{
          Wavelength: formatAmount(wavelengthNm, "nm"),
          Intensity: formatShare(intensity),
          Deviation: formatAngle(deviationDeg, units),
        }}
      />
      <Polarization stokes={stokes} />
    </>
  );
}
