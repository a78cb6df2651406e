import { memo } from "react";
import { Path } from "react-native-svg";

import { gridShapes, originShape } from "../../../modules/drawing/index.js";
import Shapes from "./Shapes.jsx";

/** The grid, and a cross at the origin. */
export default memo(function Grid({ frame }) {
  const { d, fill, matrix } = originShape(frame);
  return (
    <>
      <Shapes shapes={gridShapes(frame)} />
      <Path testID="board-origin" transform={matrix} d={d} fill={fill} />
    </>
  );
});
