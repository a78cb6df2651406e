import { useCallback, useState } from "react";
import { View } from "react-native";

import { sameData } from "../../../modules/basics/index.js";
import { fitView, handleShapes } from "../../../modules/drawing/index.js";
import {
  boundsOf,
  gripShapes,
  gripsOf,
  setupShapes,
  sketchShapes,
} from "../../../modules/steps/index.js";
import { t } from "../../../modules/text/index.js";
import { useMeter } from "../../hooks/measure/useMeter.js";
import { useStepLight } from "../../hooks/steps/useStepLight.js";
import { createSignal } from "../../utils/signals.js";
import IconButton from "../IconButton.jsx";
import PresentedBoard from "../present/PresentedBoard.jsx";
import EquationStrip from "../textbook/EquationStrip.jsx";
import Viewfinder from "../Viewfinder.jsx";
import Instrument from "./Instrument.jsx";
import Readouts from "./Readouts.jsx";
import useStyles from "./steps.styles.js";
import TableGraph from "./TableGraph.jsx";

function MeteredBoard({ isMetered, ...board }) {
  const meter = useMeter();
  return <PresentedBoard {...board} meter={isMetered ? meter : undefined} />;
}

/** A play's board, with all that follows it at each step of a drag. */
export default function StepBoard({ ref, play, words, edits, drawing, table }) {
  const styles = useStyles();
  const [shown] = useState(() => createSignal(null));
  const [isAstray, setAstray] = useState(false);
  const { scheme, rays, isLit } = useStepLight(play);
  const { step, setup } = play;
  const { heldId } = edits;
  const view = drawing?.view;
  const bounds = boundsOf(step);
  // A board keeps its Glow or Waves, and their readings, until the next are ready. They must not outlast their step.
  const isPainted = step.scheme.overlays.light !== "rays";

  const marks = useCallback(
    (lit, frame) => [
      ...setupShapes(setup, lit, frame, words.before),
      ...(view ? sketchShapes(view.sketch, view.parts, view, frame) : []),
      ...(view?.pencil
        ? handleShapes({ type: "point", point: view.pencil, headingDeg: 0 }, frame)
        : []),
      ...gripShapes(gripsOf(setup.controls, lit, frame), heldId, frame),
    ],
    [setup, words, view, heldId],
  );
  const onViewChange = (now) =>
    setAstray(!sameData(now, fitView(scheme, { ...ref.current.getFrame(), points: bounds })));

  return (
    <>
      <Viewfinder>
        <View style={styles.board}>
          <MeteredBoard
            key={isPainted ? step.id : null}
            {...{ ref, scheme, rays, marks, onViewChange }}
            {...(drawing && play.status !== "done" ? drawing.board : edits.board)}
            isMetered={isLit && setup.showsReadings}
            handles="move"
            fitTo={bounds}
            onShown={shown.set}
          />
          {isAstray && (
            <IconButton
              filled
              label={t("steps:board.fit")}
              icon="scan-outline"
              style={styles.fit}
              onPress={() => ref.current.fit()}
            />
          )}
        </View>
        {setup.instrument && (
          <Instrument key={step.id} {...setup.instrument} {...{ step, scheme, shown, isLit }} />
        )}
        {step.plot && <TableGraph step={step} cells={table.cells} words={words} />}
      </Viewfinder>
      {setup.readouts.length > 0 && <Readouts {...{ play, words, shown }} />}
      {isLit && scheme.overlays.equation && (
        <EquationStrip rays={rays} shown={shown} showsNormals={scheme.overlays.normals} />
      )}
    </>
  );
}
