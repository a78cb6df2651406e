import { Fragment, memo, useId } from "react";
import { Defs, G, LinearGradient, Path as SvgPath, Stop, Text as SvgText } from "react-native-svg";

import { pathAttributes, SHEEN, textLayers } from "../../../modules/drawing/index.js";
import { FONTS } from "../../theme.js";

const Path = memo(SvgPath);
const Text = memo(SvgText);

// On iOS a path that has been dashed stays dashed, so it must not be reused for a solid one.
const keyOf = (shape, index) => `${shape.key ?? index}${shape.dash ? " dashed" : ""}`;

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

/** The shapes of rays. Dozens change at each step of a drag, so their group holds what they share. */
export function RayShapes({ shapes }) {
  if (shapes.length === 0) return null;
  return (
    <G transform={shapes[0].matrix} fill="none" strokeLinecap={shapes[0].cap}>
      {shapes.map((shape) => (
        <Path
          key={keyOf(shape)}
          d={shape.d}
          stroke={shape.stroke}
          strokeWidth={shape.strokeWidth}
          strokeOpacity={shape.strokeOpacity}
          {...(shape.dash && { strokeDasharray: shape.dash.join(" ") })}
        />
      ))}
    </G>
  );
}

/** Draws a list of shapes from modules/drawing inside an `<Svg>`. */
export default memo(function Shapes({ shapes }) {
  const prefix = `sheen${useId().replace(/\W/g, "")}`;
  return shapes.map((shape, index) => {
    if (shape.type === "text") {
      return textLayers(shape).map((layer, depth) => (
        <Text key={`${index}-${depth}`} {...layer} fontFamily={FONTS.medium}>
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
