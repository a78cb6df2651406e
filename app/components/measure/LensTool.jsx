import { aberrationPlot } from "../../../modules/drawing/index.js";
import { elementName, KINDS } from "../../../modules/scheme/index.js";
import { formatAmount, formatLength, formatReading } from "../../../modules/text/index.js";
import { useTarget } from "../../hooks/measure/useTarget.js";
import { useUnits } from "../../hooks/useUnits.js";
import NumberField from "../fields/NumberField.jsx";
import Text from "../Text.jsx";
import BestFocusButton from "./BestFocusButton.jsx";
import Figure from "./Figure.jsx";
import Guidance from "./Guidance.jsx";
import Metrics from "./Metrics.jsx";
import ToolBody from "./ToolBody.jsx";

const WAVELENGTH = KINDS.source.fields.wavelengthsNm.item;
const MOST_NAMED = 2;

function FocalFigures({ report }) {
  const units = useUnits();
  return (
    <>
      <Metrics
        announced
        readings={{
          "Focal length": formatLength(report.eflMm, units),
          "Back focus": formatLength(report.bflMm, units),
          "f-number": `f/${formatReading(report.fNumber, 1)}`,
        }}
      />
      <Figure label="Spherical and colour aberration" draw={aberrationPlot} data={report} />
      <Metrics
        halves
        readings={{
          "Spherical shift": formatLength(report.sphericalMm, units),
          "Colour shift": formatLength(report.colourMm, units),
          "Principal plane H": formatLength(report.frontPrincipalMm, units),
          "Principal plane H′": formatLength(report.backPrincipalMm, units),
          Aperture: formatLength(report.pupilMm, units),
          "Front focus": formatLength(report.fflMm, units),
        }}
      />
    </>
  );
}

function titleOf({ lensIds, wavelengthNm }, elements) {
  const nameOf = (id) =>
    elementName(
      elements.find((lens) => lens.id === id),
      elements,
    );
  const lenses =
    lensIds.length > MOST_NAMED ? `${lensIds.length} lenses` : lensIds.map(nameOf).join(" and ");
  return `${lenses} at ${formatAmount(wavelengthNm, "nm")}`;
}

function noteOn({ isAfocal, bflMm }) {
  if (isAfocal) return "Parallel light leaves parallel, as it does from a telescope.";
  const planes = "H is measured from the first vertex and H′ from the last, along the light.";
  return bflMm < 0
    ? `Parallel light leaves spreading, so the back focus is virtual. ${planes}`
    : planes;
}

export default function LensTool({ scheme, lens: { report, setWavelength } }) {
  const { target } = useTarget(scheme.elements);
  if (report.reason) return <Guidance title="No lens report" message={report.reason} />;
  return (
    <ToolBody
      hasPlot
      actions={!report.isAfocal && <BestFocusButton scheme={scheme} target={target} />}
    >
      <Text variant="control" tone="muted">
        {titleOf(report, scheme.elements)}
      </Text>
      {report.isAfocal ? (
        <Metrics
          announced
          large
          readings={{
            "Focal length": "∞",
            Magnification: `${formatReading(report.angularMagnification, 2)}×`,
          }}
        />
      ) : (
        <FocalFigures report={report} />
      )}
      <Text variant="detail" tone="muted">
        {noteOn(report)}
      </Text>
      <NumberField
        field={WAVELENGTH}
        label="Measured at"
        value={report.wavelengthNm}
        onChange={setWavelength}
      />
    </ToolBody>
  );
}
