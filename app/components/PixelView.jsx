import { useLayoutEffect, useRef, useState } from "react";
import { Image, Platform, View } from "react-native";

import { useSignal } from "../hooks/useSignal.js";

const FILLING = { position: "absolute", width: "100%", height: "100%" };
const UNSEEN = { position: "absolute", opacity: 0 };

function paint(canvas, { width, height, data }) {
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  canvas.getContext("2d").putImageData(new ImageData(data, width, height), 0, 0);
}

const Canvas = ({ ref, ...props }) => (
  <View {...props}>
    <canvas ref={ref} style={FILLING} />
  </View>
);

function Painted({ pixels: { width, height, data }, ...props }) {
  const canvas = useRef(null);
  useLayoutEffect(() => paint(canvas.current, { width, height, data }), [width, height, data]);
  return <Canvas ref={canvas} {...props} />;
}

/** An Image is blank while it decodes, so the last picture stays, in its own style, until then. */
function Decoded({ pixels: { uri }, style, testID }) {
  const [{ shown, coming }, setLayers] = useState({});
  if (!coming && uri !== shown?.uri) {
    setLayers({ shown, coming: { uri, style, key: (shown?.key ?? 0) + 1 } });
  }
  const onDecoded = () => setLayers({ shown: coming });
  return [shown, coming]
    .filter(Boolean)
    .map((layer) => (
      <Image
        key={layer.key}
        aria-hidden
        testID={shown && layer === coming ? "decoding" : testID}
        source={{ uri: layer.uri }}
        style={[layer.uri === uri ? style : layer.style, shown && layer === coming && UNSEEN]}
        resizeMode="stretch"
        fadeDuration={0}
        onLoadEnd={layer === coming ? onDecoded : undefined}
      />
    ));
}

/** Stretches `pixels` over the size that `style` gives. They come from a job, in PIXEL_FORMAT. */
export default function PixelView(props) {
  return props.pixels.uri ? <Decoded {...props} /> : <Painted {...props} />;
}

function WrittenPixels({ of: signal, style }) {
  const canvas = useRef(null);
  useLayoutEffect(() => {
    const repaint = () => signal.get()?.pixels && paint(canvas.current, signal.get().pixels);
    repaint();
    return signal.subscribe(repaint);
  }, [signal]);
  return <Canvas ref={canvas} style={style} />;
}

function RenderedPixels({ of: signal, style }) {
  const pixels = useSignal(signal, (value) => value?.pixels);
  return pixels && <PixelView pixels={pixels} style={style} />;
}

/** The same for the `pixels` `of` a signal's value. In a browser, React does nothing when they change. */
export const LivePixels = Platform.OS === "web" ? WrittenPixels : RenderedPixels;
