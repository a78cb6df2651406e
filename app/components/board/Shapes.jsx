import { memo, useId } from "react";
import {
  Defs,
  Image,
  LinearGradient,
  Path as SvgPath,
  Stop,
  Text as SvgText,
} from "react-native-svg";

import {
  imageAttributes,
  isDrawable,
  pathAttributes,
  SHEEN,
  textLayers,
} from "../../../modules/drawing/index.js";
import { currentLanguage } from "../../../modules/text/index.js";
import { facesFor } from "../../theme.js";

const Path = memo(SvgPath);
const Text = memo(SvgText);

// On iOS a path keeps a dash or a matrix once it has had one, so it must not be reused for one without.
const keyOf = ({ dash, matrix }, index) =>
  `${index}${dash ? " dashed" : ""}${matrix ? " placed" : ""}`;

const Sheen = memo(function Sheen({ id, color }) {
  return (
    <Defs>
      <LinearGradient id={id} {...SHEEN.line}>
        {SHEEN.stops.map((stop) => (
          <Stop key={stop.offset} {...stop} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
  );
});

const Shape = memo(function Shape({ shape, sheenId }) {
  if (shape.type === "image") return <Image {...imageAttributes(shape)} />;
  if (shape.type === "text") {
    return textLayers(shape).map((layer, depth) => (
      <Text key={depth} {...layer} {...facesFor(currentLanguage()).medium}>
        {shape.text}
      </Text>
    ));
  }
  return (
    <>
      {shape.sheen && <Sheen id={sheenId} color={shape.fill} />}
      <Path {...pathAttributes(shape, sheenId)} transform={shape.matrix} />
    </>
  );
});

/** Draws a list of shapes from modules/drawing inside an `<Svg>`. */
export default memo(function Shapes({ shapes }) {
  const prefix = `sheen${useId().replace(/\W/g, "")}`;
  return shapes
    .filter(isDrawable)
    .map((shape, index) => (
      <Shape key={keyOf(shape, index)} shape={shape} sheenId={`${prefix}-${index}`} />
    ));
});
