import { aberrationPlot } from "../../../modules/drawing/index.js";
import { formatLength, formatReading } from "../../../modules/instruments/index.js";
import { elementName, KINDS } from "../../../modules/scheme/index.js";
import { useTarget } from "../../hooks/useTarget.js";
import NumberField from "../fields/NumberField.jsx";
import Text from "../Text.jsx";
import BestFocusButton from "./BestFocusButton.jsx";
import Figure from "./Figure.jsx";
import Guidance from "./Guidance.jsx";
import Metrics from "./Metrics.jsx";
import ToolBody from "./ToolBody.jsx";

const WAVELENGTH = KINDS.source.fields.wavelengthsNm.item;
const MOST_NAMED = 3;

function FocalFigures({ report }) {
  return (
    <>
      <Metrics
        announced
        readings={{
          "Focal length": formatLength(report.eflMm),
          "Back focus": formatLength(report.bflMm),
          "f-number": `f/${formatReading(report.fNumber, 1)}`,
        }}
      />
      <Figure label="Spherical and colour aberration" draw={aberrationPlot} data={report} />
      <Metrics
        readings={{
          "Spherical shift": formatLength(report.sphericalMm),
          "Colour shift": formatLength(report.colourMm),
          Aperture: formatLength(report.pupilMm),
          "Principal plane H": formatLength(report.frontPrincipalMm),
          "Principal plane H′": formatLength(report.backPrincipalMm),
          "Front focus": formatLength(report.fflMm),
        }}
      />
    </>
  );
}

function summaryOf({ lensIds, isAfocal, bflMm }, elements) {
  const names = lensIds.map((id) =>
    elementName(
      elements.find((lens) => lens.id === id),
      elements,
    ),
  );
  const lenses = names.length > MOST_NAMED ? `${names.length} lenses` : names.join(" + ");
  if (isAfocal) return `${lenses}: afocal. Parallel light leaves parallel, as from a telescope.`;
  const virtual = bflMm < 0 ? " Parallel light leaves spreading, so the focus is virtual." : "";
  return `${lenses}. H is measured from the first vertex and H′ from the last, along the light.${virtual}`;
}

export default function LensTool({ scheme, lens: { report, setWavelength } }) {
  const { target } = useTarget(scheme.elements);
  if (report.reason) return <Guidance title="No lens report" message={report.reason} />;
  return (
    <ToolBody actions={!report.isAfocal && <BestFocusButton scheme={scheme} target={target} />}>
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
        {summaryOf(report, scheme.elements)}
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
