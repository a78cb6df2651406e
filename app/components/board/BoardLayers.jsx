import { useMemo } from "react";

import {
  annotationShapes,
  elementsInView,
  lockBadge,
  marqueeShapes,
  selectionShapes,
  shapesOverLight,
  shapesUnderLight,
  stackElements,
  truncationShapes,
} from "../../../modules/drawing/index.js";
import { useMovingLight } from "../../hooks/board/useMovingLight.js";
import { useRayPicture } from "../../hooks/board/useRayPicture.js";
import { isCostly } from "../../hooks/board/useTrace.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useSignal } from "../../hooks/useSignal.js";
import PaintedLight from "../light/PaintedLight.jsx";
import { Drawn, DrawnEach } from "./Drawn.jsx";
import ElementLayer, { useCrowdLater } from "./ElementLayer.jsx";
import { Handles, HeldHandle } from "./Handles.jsx";
import Magnifier from "./Magnifier.jsx";
import { MovingOverlays, StillOverlays } from "./Overlays.jsx";
import { MovingRays, StillRays } from "./Rays.jsx";
import ScaleBar from "./ScaleBar.jsx";
import { Stage } from "./Stage.jsx";

const drawMarquee = ({ marquee }, frame) => marqueeShapes(marquee, frame);

/** Everything that the board shows, from the grid up to the magnifier. See useLitScheme. */
export default function BoardLayers({
  lit,
  painted,
  live,
  moving,
  steps,
  selection,
  handles,
  marks,
  readings,
  isConcealed,
  frame,
  liveView,
  covered: { left, right },
}) {
  const wavelengthLabels = useSetting("wavelengthDisplay")[0] === "labelled";
  const { elements, annotations, rays } = lit;
  const { changes, drag, marquee } = steps?.get() ?? {};
  const [isHeld, movesLight] = [Boolean(drag), changes?.elements.length > 0];
  const inView = useMemo(() => stackElements(elementsInView(elements, frame)), [elements, frame]);
  const stack = useCrowdLater(inView);
  // Rays stand in until the first picture of a glow or of waves has arrived.
  const isPainted = useSignal(painted.pictures, Boolean);
  const picture = useRayPicture(lit, movesLight || isPainted ? null : rays, frame);

  const wording = useMemo(
    () => ({ selection, handles, corners: { left, right }, wavelengthLabels }),
    [selection, handles, left, right, wavelengthLabels],
  );
  const isShareable = movesLight && !isConcealed;
  const followsOverlays = isShareable || !isCostly(elements);
  const light = useMovingLight({
    ...{ lit, live, steps, readings, frame, isShareable },
    isEditable: Boolean(handles),
    hasRays: movesLight && !isPainted,
    wording: followsOverlays ? wording : null,
  });

  const showsItsTrace = !movesLight && Boolean(rays?.draft ? picture.rays : rays);
  const selected = [...elements, ...annotations].filter(({ id }) => selection.includes(id));
  const locked = handles === "all" ? stack.filter((element) => element.locked) : [];
  const layer = { items: stack, count: elements.length, selection, moving, frame };

  return (
    <>
      <Stage frame={frame} liveView={liveView}>
        <ElementLayer draw={shapesUnderLight} hasGrid {...layer}>
          <DrawnEach draw={selectionShapes} items={selected} moving={moving} frame={frame} />
        </ElementLayer>
        {light && movesLight && !isPainted ? (
          <MovingRays light={light} frame={frame} />
        ) : (
          <StillRays picture={picture} />
        )}
        {isPainted && <PaintedLight {...painted} />}
        <ElementLayer draw={shapesOverLight} {...layer}>
          <DrawnEach draw={lockBadge} items={locked} frame={frame} />
          {light && followsOverlays ? (
            <MovingOverlays {...{ live, light, readings, frame }} />
          ) : (
            <>
              {rays && <StillOverlays {...{ lit, readings, wording, frame }} />}
              {showsItsTrace && <Drawn draw={truncationShapes} item={rays} frame={frame} />}
            </>
          )}
          <DrawnEach draw={annotationShapes} items={annotations} moving={moving} frame={frame} />
          {marks && <Drawn draw={marks} item={lit} live={live} frame={frame} />}
          {marquee && <Drawn draw={drawMarquee} live={steps} frame={frame} />}
          {isHeld && <HeldHandle steps={steps} frame={frame} />}
          {handles && !isHeld && (
            <Handles mode={handles} scheme={lit} {...{ selection, live, frame }} />
          )}
        </ElementLayer>
      </Stage>
      <ScaleBar zoom={frame.zoom} stretch={frame.stretch} indent={left} />
      {isHeld && <Magnifier {...{ steps, live, light, stack, frame }} />}
    </>
  );
}
