import { memo } from "react";
import { PixelRatio } from "react-native";
import Svg from "react-native-svg";

import { drawElement } from "../../../modules/studio/index.js";
import Shapes from "../board/Shapes.jsx";

/** One element as the board draws it; when `lit`, with a sample of what it does to light. */
export default memo(function ElementPicture({ element, lit, width, height }) {
  return (
    <Svg width={width} height={height} aria-hidden>
      <Shapes shapes={drawElement(element, { lit, width, height, pixelRatio: PixelRatio.get() })} />
    </Svg>
  );
});
