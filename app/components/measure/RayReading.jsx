import { formatAngle, formatShare } from "../../../modules/instruments/index.js";
import { elementName } from "../../../modules/scheme/index.js";
import { useSetting } from "../../hooks/useSetting.js";
import { formatAmount } from "../../utils/numbers.js";
import SectionLabel from "../SectionLabel.jsx";
import Metrics from "./Metrics.jsx";
import Polarization from "./Polarization.jsx";

export default function RayReading({ reading, elements }) {
  const [angleUnit] = useSetting("angleUnit");
  const { source, medium, wavelengthNm, intensity, deviationDeg, stokes } = reading;
  const place = medium ? elementName(medium, elements) : "air";
  return (
    <>
      <SectionLabel>{`Ray from ${elementName(source, elements)}, in ${place}`}</SectionLabel>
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
