import { memo, useCallback } from "react";
import { G } from "react-native-svg";

import { guideShapes, handleShapes, stemShapes } from "../../../modules/drawing/index.js";
import { handlesOf } from "../../../modules/editing/index.js";
import { Drawn } from "./Drawn.jsx";
import Shapes from "./Shapes.jsx";

const drawGuides = ({ drag }, frame) => [
  ...guideShapes(drag.snap, frame),
  ...stemShapes([drag.handle], frame),
];
const drawHeld = ({ drag }, frame) => handleShapes(drag.handle, frame, true);

/** The handle under the finger, with its guides. */
export const HeldHandle = memo(function HeldHandle({ steps, frame }) {
  return (
    <>
      <Drawn draw={drawGuides} live={steps} frame={frame} />
      <G testID={`handle-${steps.get().drag.handle.id}`}>
        <Drawn draw={drawHeld} live={steps} frame={frame} />
      </G>
    </>
  );
});

/** All of a selection's. They follow a `live` scheme that is edited from outside the board. */
export const Handles = memo(function Handles({ selection, mode, scheme, live, frame }) {
  const drawAll = useCallback(
    (edited) => {
      const handles = handlesOf(edited, selection, frame, mode);
      const discs = handles.flatMap((handle) => handleShapes(handle, frame, false));
      return [...stemShapes(handles, frame), ...discs];
    },
    [selection, mode, frame],
  );
  if (live) return <Drawn draw={drawAll} live={live} frame={frame} />;

  const handles = handlesOf(scheme, selection, frame, mode);
  return (
    <>
      <Shapes shapes={stemShapes(handles, frame)} />
      {handles.map((handle) => (
        <G key={handle.id} testID={`handle-${handle.id}`}>
          <Shapes shapes={handleShapes(handle, frame, false)} />
        </G>
      ))}
    </>
  );
});
