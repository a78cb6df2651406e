import { useMemo } from "react";

import {
  annotationShapes,
  captionedOverlays,
  elementsInView,
  lockBadge,
  marqueeShapes,
  selectionShapes,
  shapesOverLight,
  shapesUnderLight,
  stackElements,
  truncationShapes,
} from "../../../modules/drawing/index.js";
import { useRayPicture } from "../../hooks/board/useRayPicture.js";
import { useSetting } from "../../hooks/useSetting.js";
import { Drawn, DrawnEach } from "./Drawn.jsx";
import ElementLayer from "./ElementLayer.jsx";
import Handles from "./Handles.jsx";
import Magnifier from "./Magnifier.jsx";
import RayLayer from "./RayLayer.jsx";
import ScaleBar from "./ScaleBar.jsx";
import Shapes from "./Shapes.jsx";
import { Stage } from "./Stage.jsx";

/** Everything that the board shows, from the grid up to the magnifier. */
export default function Picture({
  scheme,
  rays,
  selection,
  handles,
  marks,
  held,
  frame,
  liveView,
}) {
  const isLabelled = useSetting("wavelengthDisplay")[0] === "labelled";
  const { elements, annotations, overlays } = scheme;
  const drag = held?.drag;
  const stack = useMemo(() => stackElements(elementsInView(elements, frame)), [elements, frame]);
  const light = useRayPicture(scheme, rays, frame, Boolean(drag));
  const overlaid = useMemo(
    () =>
      rays ? captionedOverlays({ elements, annotations, overlays }, rays, frame, isLabelled) : [],
    [elements, annotations, overlays, rays, frame, isLabelled],
  );
  const extras = useMemo(() => marks?.(frame) ?? [], [marks, frame]);
  const showsFullTrace = Boolean(rays?.draft ? light.rays : rays && !rays.isDraft);
  const selected = [...elements, ...annotations].filter(({ id }) => selection.includes(id));
  const locked = handles === "all" ? stack.filter((element) => element.locked) : [];
  const layer = { items: stack, count: elements.length, selection, frame };

  return (
    <>
      <Stage frame={frame} liveView={liveView}>
        <ElementLayer draw={shapesUnderLight} hasGrid {...layer}>
          <DrawnEach draw={selectionShapes} items={selected} frame={frame} />
        </ElementLayer>
        <RayLayer picture={light} />
        <ElementLayer draw={shapesOverLight} {...layer}>
          <DrawnEach draw={lockBadge} items={locked} frame={frame} />
          <Shapes shapes={overlaid} />
          {showsFullTrace && <Drawn draw={truncationShapes} item={rays} frame={frame} />}
          <DrawnEach draw={annotationShapes} items={annotations} frame={frame} />
          <Shapes shapes={extras} />
          {held?.marquee && <Drawn draw={marqueeShapes} item={held.marquee} frame={frame} />}
          {handles && (
            <Handles
              scheme={scheme}
              selection={selection}
              frame={frame}
              mode={handles}
              drag={drag}
            />
          )}
        </ElementLayer>
      </Stage>
      <ScaleBar zoom={frame.zoom} />
      {drag && <Magnifier drag={drag} frame={frame} stack={stack} scheme={scheme} rays={rays} />}
    </>
  );
}
