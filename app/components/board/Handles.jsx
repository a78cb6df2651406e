import { memo } from "react";
import { G } from "react-native-svg";

import { guideShapes, handleShapes, stemShapes } from "../../../modules/drawing/index.js";
import { handlesOf } from "../../../modules/editing/index.js";
import Shapes from "./Shapes.jsx";

/** The selection's handles. During a drag only the dragged one stays, with its guides. */
export default memo(function Handles({ scheme, selection, frame, mode, drag }) {
  const handles = drag ? [drag.handle] : handlesOf(scheme, selection, frame, mode);
  return (
    <>
      {drag?.snap && <Shapes shapes={guideShapes(drag.snap, frame)} />}
      <Shapes shapes={stemShapes(handles, frame)} />
      {handles.map((handle) => (
        <G key={handle.id} testID={`handle-${handle.id}`}>
          <Shapes shapes={handleShapes(handle, frame, Boolean(drag))} />
        </G>
      ))}
    </>
  );
});
