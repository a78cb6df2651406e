import { useMemo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { clamp, keyedBy, powerOfTenUpTo, roundTo } from "../../../modules/basics/index.js";
import { profilePlot } from "../../../modules/drawing/index.js";
import { ELEMENT_FIELDS } from "../../../modules/kinds/index.js";
import {
  formatFixed,
  formatInUnit,
  formatLength,
  formatShare,
  phrase,
  t,
} from "../../../modules/text/index.js";
import { useFigureFrame } from "../../hooks/measure/useFigureFrame.js";
import { usePlotGesture } from "../../hooks/measure/usePlotGesture.js";
import { useUnits } from "../../hooks/useUnits.js";
import Shapes from "../board/Shapes.jsx";
import NumberField from "../fields/NumberField.jsx";
import IconButton from "../IconButton.jsx";
import Segmented from "../Segmented.jsx";
import { FigureWindow } from "./Figure.jsx";
import useStyles from "./measure.styles.js";
import Metrics from "./Metrics.jsx";

const EXTENTS = ["closeUp", "whole"];
const ZOOMS = { zoomOut: { icon: "remove", factor: 0.5 }, zoomIn: { icon: "add", factor: 2 } };
const LEAST_CURSOR_STEPS = 200;

/** The cursor's place, in round steps that suit the range on show. */
const cursorField = ({ props: { lengthMm } }, { fromMm, toMm }) => ({
  ...ELEMENT_FIELDS.y,
  label: phrase("measure:profile.cursor"),
  min: -lengthMm / 2,
  max: lengthMm / 2,
  step: powerOfTenUpTo((toMm - fromMm) / LEAST_CURSOR_STEPS),
});

function CursorFigures({ cursor: { brightness, pathDifferenceNm, wavelengths }, rough }) {
  const hasPaths = wavelengths !== null;
  return (
    <Metrics
      announced
      rough={rough}
      readings={{
        brightness: formatShare(brightness),
        pathDifference: hasPaths && formatInUnit(pathDifferenceNm, "nm"),
        wavelengths:
          hasPaths && t("measure:profile.wavelengths", { value: formatFixed(wavelengths, 2) }),
      }}
    />
  );
}

/** The pattern and its curve, with the controls of its range and its cursor. See useProfile. */
export default function ProfileCurve({
  target,
  profile: { pattern },
  isFinal,
  extent,
  setExtent,
  zoomBy,
  cursor,
  moveCursor,
}) {
  const styles = useStyles();
  const units = useUnits();
  const { frame, onLayout } = useFigureFrame();
  const plot = useMemo(() => frame && profilePlot(pattern, frame), [pattern, frame]);
  const field = cursorField(target, pattern);
  const onStep = (mm) =>
    roundTo(clamp(mm, pattern.fromMm + field.step, pattern.toMm - field.step), field.step);
  const { gesture, surface } = usePlotGesture("profile-scrub", {
    onScrub: (x) => moveCursor(onStep(plot.positionAt(x))),
    onPinch: zoomBy,
  });
  const [from, to] = [pattern.fromMm, pattern.toMm].map((mm) => formatLength(mm, units));
  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <FigureWindow
          ref={surface}
          label={t("measure:profile.figure", { from, to })}
          frame={frame}
          onLayout={onLayout}
        >
          <Shapes shapes={plot?.shapes} />
          {plot && <Shapes shapes={plot.cursorShapes(cursor)} />}
        </FigureWindow>
      </GestureDetector>
      <View style={styles.actions}>
        <Segmented
          label={t("measure:profile.shows")}
          choices={keyedBy(EXTENTS, (id) => t(`measure:profile.${id}`))}
          value={extent}
          style={styles.grow}
          onChange={setExtent}
        />
        <View style={styles.actions}>
          {Object.entries(ZOOMS).map(([id, { icon, factor }]) => (
            <IconButton
              key={id}
              filled
              repeats
              icon={icon}
              label={t(`measure:profile.${id}`)}
              onPress={() => zoomBy(factor)}
            />
          ))}
        </View>
      </View>
      <NumberField
        field={field}
        value={cursor?.positionMm ?? onStep((pattern.fromMm + pattern.toMm) / 2)}
        onChange={moveCursor}
      />
      {cursor && <CursorFigures cursor={cursor} rough={!isFinal} />}
    </>
  );
}
