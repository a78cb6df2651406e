import { memo } from "react";
import { Path } from "react-native-svg";

import { gridShapes, screenMatrix } from "../../../modules/drawing/index.js";
import Shapes from "./Shapes.jsx";

const ORIGIN_ARM = 6;

/** The grid, and a cross at the origin, which is drawn in the board's own millimetres. */
export default memo(function Grid({ frame, originTestID }) {
  const { zoom, colors } = frame;
  const arm = ORIGIN_ARM / zoom;
  return (
    <>
      <Shapes shapes={gridShapes(frame)} />
      <Path
        testID={originTestID}
        transform={screenMatrix(frame)}
        d={`M${-arm} 0H${arm}M0 ${-arm}V${arm}`}
        stroke={colors.housing}
        strokeWidth={1 / zoom}
      />
    </>
  );
});
