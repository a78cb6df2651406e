import { memo } from "react";
import { PixelRatio } from "react-native";
import Svg from "react-native-svg";

import { drawElement } from "../../../modules/studio/index.js";
import Shapes from "../board/Shapes.jsx";

/** One element as the board draws it; when `lit`, with a sample of what it does to light. Without one, a blank. */
export default memo(function ElementPicture({ element, lit, width, height }) {
  const options = { lit, width, height, pixelRatio: PixelRatio.get() };
  return (
    <Svg width={width} height={height} aria-hidden>
      {element && <Shapes shapes={drawElement(element, options)} />}
    </Svg>
  );
});
