import { memo } from "react";
import { Path } from "react-native-svg";

import { gridShapes, screenMatrix } from "../../../modules/drawing/index.js";
import Shapes from "./Shapes.jsx";

const ORIGIN_ARM = 6;

/** The grid, and a cross at the origin, which is drawn in the board's own millimetres. */
export default memo(function Grid({ frame, originTestID }) {
  const { zoom, stretch, colors } = frame;
  function bar(halfWidth, halfHeight) {
    const [x, y] = [halfWidth / zoom, halfHeight / zoom / stretch];
    return `M${-x} ${-y}H${x}V${y}H${-x}Z`;
  }
  return (
    <>
      <Shapes shapes={gridShapes(frame)} />
      <Path
        testID={originTestID}
        transform={screenMatrix(frame)}
        d={bar(ORIGIN_ARM, 0.5) + bar(0.5, ORIGIN_ARM)}
        fill={colors.housing}
      />
    </>
  );
});
