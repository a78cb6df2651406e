import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { aberrationPlot } from "../../../modules/drawing/index.js";
import { elementName, KINDS } from "../../../modules/kinds/index.js";
import { formatAmount, formatInUnit, formatReading, say, t } from "../../../modules/text/index.js";
import { useTarget } from "../../hooks/measure/useTarget.js";
import { useUnits } from "../../hooks/useUnits.js";
import Button from "../Button.jsx";
import NumberField from "../fields/NumberField.jsx";
import Text from "../Text.jsx";
import BestFocusButton from "./BestFocusButton.jsx";
import Figure from "./Figure.jsx";
import Guidance, { Measuring } from "./Guidance.jsx";
import useStyles from "./measure.styles.js";
import Metrics from "./Metrics.jsx";
import Remark from "./Remark.jsx";
import ToolBody from "./ToolBody.jsx";

const WAVELENGTH = KINDS.source.fields.wavelengthsNm.item;

function FocalFigures({ report, rough, actions }) {
  const units = useUnits();
  const length = (mm) => formatInUnit(mm, "mm", units);
  return (
    <>
      <Metrics
        rough={rough}
        announced
        readings={{
          focalLength: length(report.eflMm),
          backFocalLength: length(report.bflMm),
          fNumber: t("measure:lens.fNumber", { value: formatReading(report.fNumber, 1) }),
        }}
      />
      {actions}
      <Figure label={t("measure:lens.figure")} draw={aberrationPlot} data={report} />
      <Metrics
        rough={rough}
        halves
        readings={{
          sphericalAberration: length(report.sphericalMm),
          chromaticAberration: length(report.colourMm),
          frontPrincipalPlane: length(report.frontPrincipalMm),
          backPrincipalPlane: length(report.backPrincipalMm),
          aperture: length(report.pupilMm),
          frontFocalLength: length(report.fflMm),
        }}
      />
      {report.bflMm < 0 && <Remark>{t("measure:lens.virtualFocus")}</Remark>}
      <Remark>{t("measure:lens.planes")}</Remark>
    </>
  );
}

function AfocalFigures({ report, rough, actions }) {
  return (
    <>
      <Metrics
        rough={rough}
        announced
        large
        readings={{
          focalLength: formatReading(report.eflMm),
          angularMagnification: t("measure:lens.times", {
            value: formatReading(report.angularMagnification, 2),
          }),
        }}
      />
      <Remark>{t("measure:lens.afocal")}</Remark>
      {actions}
    </>
  );
}

function titleOf({ lensIds, wavelengthNm }, elements) {
  const nameOf = (id) =>
    elementName(
      elements.find((optic) => optic.id === id),
      elements,
    );
  const [first, second, third] = lensIds.slice(0, 3).map(nameOf);
  const values = { first, second, wavelength: formatAmount(wavelengthNm, "nm") };
  if (third) return t("measure:lens.titleOfMany", { ...values, count: lensIds.length });
  return t(second ? "measure:lens.titleOfTwo" : "measure:lens.title", values);
}

export default function LensTool({
  scheme,
  lens: { report, isFinal, followsSource, setWavelength },
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { target } = useTarget(scheme.elements);
  const follow = !followsSource && (
    <Button compact label={t("measure:lens.followSource")} onPress={() => setWavelength(null)} />
  );
  if (!report) return <Measuring />;
  if (report.problem) {
    return (
      <Guidance title={t("measure:lens.none")} message={say(report.problem)} actions={follow} />
    );
  }
  const Figures = report.isAfocal ? AfocalFigures : FocalFigures;
  const actions = (
    <View style={styles.actions}>
      <Button
        compact
        icon="construct-outline"
        label={t("shell:titles.design")}
        style={styles.grow}
        onPress={() => navigation.navigate("design")}
      />
      {!report.isAfocal && <BestFocusButton scheme={scheme} target={target} />}
    </View>
  );
  return (
    <ToolBody>
      <Text variant="control" tone="muted">
        {titleOf(report, scheme.elements)}
      </Text>
      <Figures report={report} rough={!isFinal} actions={actions} />
      <NumberField
        field={WAVELENGTH}
        label={t("measure:lens.measuredAt")}
        value={report.wavelengthNm}
        onChange={setWavelength}
      />
      {follow}
    </ToolBody>
  );
}
