// What follows a finger, without a render of anything around it. A browser's nodes are written
// directly. On a phone, only these leaves render, all in one commit: `setNativeProps` would clone and
// mount the whole tree once for every path. docs/contributing/screens.md has the sources.
import { memo, useLayoutEffect, useRef } from "react";
import { Platform } from "react-native";
import { G } from "react-native-svg";

import { currentLanguage } from "../../../modules/text/index.js";
import { useSignal } from "../../hooks/useSignal.js";
import { facesFor } from "../../theme.js";
import { createShapeWriter } from "../../utils/board/shapeWriter.js";
import { followEachFrame } from "../../utils/followEachFrame.js";
import Shapes from "./Shapes.jsx";

// To React the group is empty. The writer makes its nodes, and keeps them when the signal is replaced.
function WrittenShapes({ shapes }) {
  const group = useRef(null);
  const write = useRef(null);
  useLayoutEffect(
    () => followEachFrame(shapes, (write.current ??= createShapeWriter(group.current))),
    [shapes],
  );
  return <G forwardedRef={group} {...facesFor(currentLanguage()).medium} />;
}

function WrittenAttribute({ of: Element, name, value, ...props }) {
  const node = useRef(null);
  useLayoutEffect(
    () => followEachFrame(value, (next) => node.current.setAttribute(name, next)),
    [name, value],
  );
  return <Element forwardedRef={node} {...props} />;
}

function RenderedShapes({ shapes }) {
  return <Shapes shapes={useSignal(shapes)} />;
}

function RenderedAttribute({ of: Element, name, value, ...props }) {
  return <Element {...{ [name]: useSignal(value) }} {...props} />;
}

const inBrowser = Platform.OS === "web";

/** Draws a signal of `shapes` inside an `<Svg>`. */
export const LiveShapes = memo(inBrowser ? WrittenShapes : RenderedShapes);

/** An element `of` react-native-svg, whose attribute `name` follows the signal `value`. */
export const LiveAttribute = inBrowser ? WrittenAttribute : RenderedAttribute;
