import { useEffect, useMemo, useRef } from "react";
import { useWindowDimensions, View } from "react-native";

import { formatLength, formatReading, t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useTrace } from "../../hooks/board/useTrace.js";
import { useUnits } from "../../hooks/useUnits.js";
import { formatSpot } from "../../utils/design/wording.js";
import Board from "../board/Board.jsx";
import Metrics from "../measure/Metrics.jsx";
import PictureInset from "../picture/PictureInset.jsx";
import Viewfinder from "../Viewfinder.jsx";
import useStyles from "./design.styles.js";

/** The picture's side, as parts of the window's height and width. */
const PICTURE = { ofHeight: 0.19, ofWidth: 0.38 };

function Figures({ found: { focalMm, fNumber, rmsMm } = {}, isFinal }) {
  const units = useUnits();
  return (
    <Metrics
      announced
      rough={!isFinal}
      labels={{ fNumber: t("design:figures.workingFNumber") }}
      readings={{
        focalLength: focalMm ? formatLength(focalMm, units) : "–",
        fNumber: fNumber && t("measure:lens.fNumber", { value: formatReading(fNumber, 1, 1) }),
        spot: rmsMm >= 0 && formatSpot(rmsMm),
      }}
    />
  );
}

/** The lens with its rays, the picture that it makes, and its main figures. `spots` may join them. */
export default function LensView({ scheme, elements, found, isFinal, isAside, isHidden, spots }) {
  const styles = useStyles();
  const { widths } = useTheme();
  const { width, height } = useWindowDimensions();
  const board = useRef(null);
  const shown = useMemo(
    () => ({
      ...scheme,
      elements,
      annotations: [],
      overlays: { ...scheme.overlays, light: "rays" },
    }),
    [scheme, elements],
  );
  const { rays } = useTrace(elements);
  useEffect(() => void board.current.fitBench(), [elements]);

  const side = spots
    ? widths.tallPlot
    : Math.round(Math.min(PICTURE.ofHeight * height, PICTURE.ofWidth * width));
  const picture = found && !found.problem && (
    <PictureInset
      elements={elements}
      name={scheme.name}
      size={isAside ? Math.max(side, widths.readout) : side}
    />
  );
  const figures = <Figures found={found} isFinal={isFinal} />;
  return (
    <View style={[styles.view, isAside && styles.viewAside, isHidden && styles.gone]}>
      <View style={isAside ? styles.fill : [styles.row, { height: side }]}>
        <Viewfinder>
          <Board ref={board} scheme={shown} rays={rays} />
        </Viewfinder>
        {!isAside && picture}
      </View>
      {(spots || !isAside) && figures}
      {isAside && (
        <View style={styles.row}>
          <View style={styles.fill}>{spots || figures}</View>
          {picture}
        </View>
      )}
    </View>
  );
}
