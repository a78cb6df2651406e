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
function WrittenShapes({ shapes, canWait }) {
  const group = useRef(null);
  const write = useRef(null);
  useLayoutEffect(
    () => followEachFrame(shapes, (write.current ??= createShapeWriter(group.current)), canWait),
    [shapes, canWait],
  );
  return <G forwardedRef={group} {...facesFor(currentLanguage()).medium} />;
}

function WrittenAttribute({ of: Element, name, value, canWait, children }) {
  const node = useRef(null);
  useLayoutEffect(
    () => followEachFrame(value, (next) => node.current.setAttribute(name, next), canWait),
    [name, value, canWait],
  );
  return <Element forwardedRef={node}>{children}</Element>;
}

function RenderedShapes({ shapes }) {
  return <Shapes shapes={useSignal(shapes)} />;
}

function RenderedAttribute({ of: Element, name, value, children }) {
  return <Element {...{ [name]: useSignal(value) }}>{children}</Element>;
}

const inBrowser = Platform.OS === "web";

/** Draws a signal of `shapes` inside an `<Svg>`. For `canWait`, see followEachFrame. */
export const LiveShapes = memo(inBrowser ? WrittenShapes : RenderedShapes);

/** An element `of` react-native-svg, whose attribute `name` follows the signal `value`. */
export const LiveAttribute = inBrowser ? WrittenAttribute : RenderedAttribute;
