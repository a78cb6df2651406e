import { useMemo, useState } from "react";
import { View } from "react-native";

import { formatAmount, formatShare, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import { curvaturePlot, distortionPlot, mtfPlot } from "../../utils/design/plots.js";
import { formatSpot, placeName } from "../../utils/design/wording.js";
import Chip from "../Chip.jsx";
import BestFocusButton from "../measure/BestFocusButton.jsx";
import Figure from "../measure/Figure.jsx";
import Remark from "../measure/Remark.jsx";
import SectionLabel from "../SectionLabel.jsx";
import Segmented from "../Segmented.jsx";
import Swatch from "../Swatch.jsx";
import Text from "../Text.jsx";
import useStyles from "./design.styles.js";
import Panel from "./Panel.jsx";

/** One plot, under its title and over the words on how to read it. `figure` is a `{label, value}`. */
function Topic({ id, figure, children }) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <SectionLabel>{t(`design:report.${id}.title`)}</SectionLabel>
      {children}
      {figure && (
        <Text numeric variant="control">
          {t("common:labelled", figure)}
        </Text>
      )}
      <Remark>{t(`design:report.${id}.howToRead`)}</Remark>
    </View>
  );
}

function SpotColours({ judgement: { wavelengthsNm }, shownNm, onPick }) {
  const styles = useStyles();
  if (wavelengthsNm.length < 2) return null;
  return (
    <View role="radiogroup" aria-label={t("design:report.spots.colour")} style={styles.chips}>
      {[undefined, ...[...wavelengthsNm].sort((a, b) => a - b)].map((nm) => (
        <Chip
          key={nm ?? 0}
          ticks
          label={nm ? formatAmount(Math.round(nm), "nm") : t("design:report.spots.allColours")}
          leading={nm && <Swatch nm={nm} />}
          selected={nm === shownNm}
          style={styles.chip}
          onPress={() => onPick(nm)}
        />
      ))}
    </View>
  );
}

function Contrast({ judgement }) {
  const units = useUnits();
  const [picked, setPicked] = useState(0);
  const names = judgement.spots.map(({ at }) => placeName(at, judgement, units));
  const place = Math.min(picked, names.length - 1);
  const data = useMemo(() => ({ judgement, place }), [judgement, place]);
  return (
    <>
      <Figure label={t("design:report.mtf.axes")} draw={mtfPlot} data={data} size="tall" />
      {names.length > 1 && (
        <Segmented
          even
          label={t("design:report.mtf.place")}
          choices={names}
          value={String(place)}
          onChange={(index) => setPicked(Number(index))}
        />
      )}
    </>
  );
}

/** How good the image is. `settings` are the controls for the conditions. */
export default function Report({ scheme, judgement, spots, colour, settings }) {
  const units = useUnits();
  const data = useMemo(() => ({ judgement, units }), [judgement, units]);
  const { curves, airyMm, screenId } = judgement;
  const screen = scheme.elements.find(({ id }) => id === screenId);
  return (
    <Panel>
      <Topic
        id="spots"
        figure={{ label: t("design:figures.airyRadius"), value: formatSpot(airyMm) }}
      >
        {spots}
        <SpotColours judgement={judgement} {...colour} />
      </Topic>
      {screen && <BestFocusButton scheme={scheme} target={screen} />}
      {curves.length > 1 && (
        <>
          <Topic
            id="distortion"
            figure={{
              label: t("design:figures.distortionAtEdge"),
              value: formatShare(curves.at(-1).distortion),
            }}
          >
            <Figure
              label={t("design:report.distortion.title")}
              draw={distortionPlot}
              data={data}
              size="full"
            />
          </Topic>
          <Topic id="curvature">
            <Figure
              label={t("design:report.curvature.title")}
              draw={curvaturePlot}
              data={data}
              size="full"
            />
          </Topic>
        </>
      )}
      <Topic id="mtf">
        <Contrast judgement={judgement} />
      </Topic>
      {settings}
    </Panel>
  );
}
