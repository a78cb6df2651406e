import { useLayoutEffect, useRef, useState } from "react";
import { Image, View } from "react-native";

const FILLING = { position: "absolute", width: "100%", height: "100%" };
const UNSEEN = { position: "absolute", opacity: 0 };

function Painted({ pixels: { width, height, data }, ...props }) {
  const canvas = useRef(null);
  useLayoutEffect(() => {
    canvas.current.getContext("2d").putImageData(new ImageData(data, width, height), 0, 0);
  }, [width, height, data]);
  return (
    <View {...props}>
      <canvas ref={canvas} width={width} height={height} style={FILLING} />
    </View>
  );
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
