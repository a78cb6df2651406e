import { memo } from "react";
import Animated, { useAnimatedProps, useDerivedValue } from "react-native-reanimated";
import { G, Path } from "react-native-svg";

import { CREST_MATRIX, crestStrokes } from "../../../modules/drawing/index.js";
import { useSignal } from "../../hooks/useSignal.js";
import { Layer, useLayerStyle } from "../board/Stage.jsx";
import PixelView from "../PixelView.jsx";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The stroke is the group's, because in a browser an animated path loses a colour of its own. */
function MovingCrests({ layer, frame, shown }) {
  const { phases } = layer;
  const animatedProps = useAnimatedProps(() => ({
    d: phases[shown.get() % phases.length] || "M0 0",
  }));
  return crestStrokes(layer, frame).map((stroke, i) => (
    <G key={i} {...stroke}>
      <AnimatedPath animatedProps={animatedProps} />
    </G>
  ));
}

function Waves({ picture: { frame, crests }, phase }) {
  const count = crests[0]?.phases.length ?? 1;
  const shown = useDerivedValue(() => Math.floor(phase.get() * count));
  return (
    <Layer frame={frame} isCostly testID="board-waves">
      <G transform={CREST_MATRIX} fill="none" strokeLinejoin="bevel">
        {crests.map((layer) => (
          <MovingCrests
            key={`${layer.color} ${layer.opacity}`}
            layer={layer}
            frame={frame}
            shown={shown}
          />
        ))}
      </G>
    </Layer>
  );
}

function Glow({ picture: { frame, pixels } }) {
  return <PixelView testID="board-glow" pixels={pixels} style={useLayerStyle(frame)} />;
}

/** The layer of a Stage for the light of usePaintedLight. Only this renders when a picture arrives. */
export default memo(function PaintedLight({ pictures, phase }) {
  const picture = useSignal(pictures);
  if (!picture) return null;
  return picture.pixels ? <Glow picture={picture} /> : <Waves picture={picture} phase={phase} />;
});
