// What follows a finger, without a render of anything around it. A browser's nodes are written
// directly. On a phone, only these leaves render, all in one commit: `setNativeProps` would clone and
// mount the whole tree once for every path. docs/contributing/screens.md has the sources.
import { memo, useLayoutEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import { G } from "react-native-svg";

import { isDrawable } from "../../../modules/drawing/index.js";
import { useSignal } from "../../hooks/useSignal.js";
import { createShapeWriter } from "../../utils/board/shapeWriter.js";
import Shapes from "./Shapes.jsx";

/** Calls `write` with the signal's value, now and whenever it changes. */
function follow(signal, write) {
  let last;
  function onChange() {
    if (signal.get() !== last) write((last = signal.get()));
  }
  onChange();
  return signal.subscribe(onChange);
}

// React mounts these nodes and never updates them, since it could not know what they now hold.
function WrittenShapes({ shapes }) {
  const group = useRef(null);
  const write = useRef(null);
  const [mounted, setMounted] = useState(() => shapes.get().filter(isDrawable));
  useLayoutEffect(() => {
    write.current = createShapeWriter(group.current, mounted);
  }, [mounted]);
  useLayoutEffect(
    () =>
      follow(shapes, (next) => {
        const longer = write.current(next.filter(isDrawable));
        if (longer) setMounted(longer);
      }),
    [shapes, mounted],
  );
  return (
    <G forwardedRef={group}>
      <Shapes key={mounted.length} shapes={mounted} />
    </G>
  );
}

function WrittenAttribute({ of: Element, name, value, ...props }) {
  const node = useRef(null);
  useLayoutEffect(
    () => follow(value, (next) => node.current.setAttribute(name, next)),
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
