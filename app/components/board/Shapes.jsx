import { Fragment, memo, useId } from "react";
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

// On iOS a path that has been dashed stays dashed, so it must not be reused for a solid one.
const keyOf = (shape, index) => `${index}${shape.dash ? " dashed" : ""}`;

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

/** Draws a list of shapes from modules/drawing inside an `<Svg>`. */
export default memo(function Shapes({ shapes }) {
  const prefix = `sheen${useId().replace(/\W/g, "")}`;
  return shapes.filter(isDrawable).map((shape, index) => {
    if (shape.type === "image") return <Image key={index} {...imageAttributes(shape)} />;
    if (shape.type === "text") {
      return textLayers(shape).map((layer, depth) => (
        <Text key={`${index}-${depth}`} {...layer} {...facesFor(currentLanguage()).medium}>
          {shape.text}
        </Text>
      ));
    }
    const key = keyOf(shape, index);
    if (!shape.sheen) return <Path key={key} {...pathAttributes(shape)} />;
    const id = `${prefix}-${index}`;
    return (
      <Fragment key={key}>
        <Sheen id={id} color={shape.fill} />
        <Path {...pathAttributes(shape, id)} />
      </Fragment>
    );
  });
});
