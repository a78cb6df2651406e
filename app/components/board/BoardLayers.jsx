import { useCallback, useMemo } from "react";

import { memoized } from "../../../modules/basics/index.js";
import {
  annotationShapes,
  captionedOverlays,
  elementsInView,
  cornerBoxes,
  handleBoxes,
  lockBadge,
  marqueeShapes,
  selectionShapes,
  shapesOverLight,
  shapesUnderLight,
  stackElements,
  truncationShapes,
} from "../../../modules/drawing/index.js";
import { handlesOf } from "../../../modules/editing/index.js";
import { useRayPicture } from "../../hooks/board/useRayPicture.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useSignal } from "../../hooks/useSignal.js";
import PaintedLight from "../light/PaintedLight.jsx";
import { Drawn, DrawnEach } from "./Drawn.jsx";
import ElementLayer, { useCrowdLater } from "./ElementLayer.jsx";
import { Handles, HeldHandle } from "./Handles.jsx";
import Magnifier from "./Magnifier.jsx";
import Overlays from "./Overlays.jsx";
import { MovingRays, StillRays } from "./Rays.jsx";
import ScaleBar from "./ScaleBar.jsx";
import { Stage } from "./Stage.jsx";

const drawMarquee = ({ marquee }, frame) => marqueeShapes(marquee, frame);
const drawTruncation = ({ rays }, frame) => (rays.isDraft ? [] : truncationShapes(rays, frame));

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
  const light = useRayPicture(lit, movesLight || isPainted ? null : rays, frame);

  const handlesIn = useMemo(
    () => memoized((scheme) => (handles ? handlesOf(scheme, selection, frame, handles) : [])),
    [handles, selection, frame],
  );
  const drawOverlays = useCallback(
    (scheme, read) => {
      // Handles that a drag hides count too, so that no caption jumps on its release.
      const covered = [
        ...handleBoxes(handlesIn(scheme), frame),
        ...cornerBoxes({ left, right }, frame),
      ];
      return captionedOverlays(scheme, scheme.rays, frame, {
        wavelengthLabels,
        covered,
        readings: read,
      });
    },
    [frame, handlesIn, left, right, wavelengthLabels],
  );

  const showsItsTrace = Boolean(rays?.draft ? light.rays : rays);
  const selected = [...elements, ...annotations].filter(({ id }) => selection.includes(id));
  const locked = handles === "all" ? stack.filter((element) => element.locked) : [];
  const layer = { items: stack, count: elements.length, selection, moving, frame };
  const whole = { item: lit, live, frame };

  return (
    <>
      <Stage frame={frame} liveView={liveView}>
        <ElementLayer draw={shapesUnderLight} hasGrid {...layer}>
          <DrawnEach draw={selectionShapes} items={selected} moving={moving} frame={frame} />
        </ElementLayer>
        {movesLight && !isPainted ? (
          <MovingRays live={live} frame={frame} />
        ) : (
          <StillRays picture={light} />
        )}
        {isPainted && <PaintedLight {...painted} />}
        <ElementLayer draw={shapesOverLight} {...layer}>
          <DrawnEach draw={lockBadge} items={locked} frame={frame} />
          {rays && <Overlays draw={drawOverlays} readings={readings} {...whole} />}
          {showsItsTrace && <Drawn draw={drawTruncation} {...whole} />}
          <DrawnEach draw={annotationShapes} items={annotations} moving={moving} frame={frame} />
          {marks && <Drawn draw={marks} {...whole} />}
          {marquee && <Drawn draw={drawMarquee} live={steps} frame={frame} />}
          {isHeld && <HeldHandle steps={steps} frame={frame} />}
          {handles && !isHeld && (
            <Handles handlesIn={handlesIn} scheme={lit} live={live} frame={frame} />
          )}
        </ElementLayer>
      </Stage>
      <ScaleBar zoom={frame.zoom} stretch={frame.stretch} indent={left} />
      {isHeld && <Magnifier {...{ steps, live, moving, stack, annotations, frame }} />}
    </>
  );
}
