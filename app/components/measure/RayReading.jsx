import { formatAngle, formatShare } from "../../../modules/instruments/index.js";
import { elementName } from "../../../modules/scheme/index.js";
import { useSetting } from "../../hooks/useSetting.js";
import { formatAmount } from "../../utils/fields/numbers.js";
import Text from "../Text.jsx";
import Metrics from "./Metrics.jsx";
import Polarization from "./Polarization.jsx";

export default function RayReading({ reading, elements }) {
  const [angleUnit] = useSetting("angleUnit");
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
          Deviation: formatAngle(deviationDeg, angleUnit),
        }}
      />
      <Polarization stokes={stokes} />
    </>
  );
}
