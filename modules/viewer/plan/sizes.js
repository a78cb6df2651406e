import { clamp, directionOf, dot, encloses, toLocal, toWorld } from "../../basics/index.js";
import {
  enclosedArea,
  hasOpenings,
  hasOpticalAxis,
  isBlock,
  isFilter,
  outlineOf,
  shapeOf,
  takesReadings,
} from "../../kinds/index.js";
import { boxAround } from "./extent.js";

const NESTED_HEIGHT = 0.9;
const UPRIGHT_BREADTH = 0.7;
const LIT_FROM_SHARE = 0.02;

const areaOf = (element) => (shapeOf(element).isBody ? enclosedArea(shapeOf(element).curves) : 0);

const localBox = (element) => boxAround(outlineOf(element).flat());

/** For each element, the blocks of glass or liquid that it lies inside. */
function findHosts(elements) {
  const blocks = elements
    .filter(isBlock)
    .map((block) => ({ block, area: areaOf(block), outline: outlineOf(block)[0] }));
  return new Map(
    elements.map((element) => {
      const middle = toWorld(element, localBox(element).centre);
      const ownArea = areaOf(element);
      const hosts = blocks.filter(
        ({ block, area, outline }) => area > ownArea && encloses(outline, toLocal(block, middle)),
      );
      return [element, hosts.map(({ block }) => block)];
    }),
  );
}

/** For each element that light falls on, the shares that come from its −u side and its +u side. */
function findLighting(rays) {
  const lighting = new Map();
  for (const { target, heading, share } of rays.filter((ray) => ray.target)) {
    if (!lighting.has(target)) lighting.set(target, [0, 0]);
    const isAlong = dot(heading, directionOf(target.angleDeg)) > 0;
    lighting.get(target)[isAlong ? 0 : 1] += share;
  }
  return lighting;
}

/** The measures that a flat scheme leaves open. A `gauge` is the unit that hardware is built in. */
export function chooseSizes({ elements, rays, box, cones }, isUpright) {
  const gauge = box.span / 100;
  const hosts = findHosts(elements);
  const lighting = findLighting(rays);
  const girths = elements.filter(isBlock).map((block) => localBox(block).span);
  // Blocks share one height, so that those that touch look like one piece.
  const blockHalfHeight = clamp(0.13 * Math.max(0, ...girths), 2 * gauge, 4.5 * gauge);

  function isRound(element) {
    const { props } = element;
    if (hasOpticalAxis(element) || props.holeMm) return true;
    if (isFilter(element) && props.lengthMm < 0.36 * box.span) return true;
    const mayBeRound = isBlock(element) ? props.shape === "disc" : !takesReadings(element);
    return mayBeRound && Boolean(cones.parts.get(element)?.isCentred);
  }

  function ownHalfHeight(element) {
    const coneRadius = 1.2 * (cones.parts.get(element)?.radius ?? 0);
    if (isBlock(element) && !isRound(element)) {
      return Math.max(coneRadius, blockHalfHeight * NESTED_HEIGHT ** hosts.get(element).length);
    }
    const halfWidth = localBox(element).size[1] / 2;
    const opening =
      hasOpenings(element) && isRound(element) ? element.props.count * element.props.widthMm : 0;
    // A long plate would stand up as a mere stick.
    const breadth = isUpright ? Math.min(UPRIGHT_BREADTH * halfWidth, 20 * gauge) : 0;
    const needed = Math.min(halfWidth, Math.max(coneRadius, opening, breadth, 7.5 * gauge));
    // As a disc, a wide plate with a small hole would hide what is behind it.
    const isPinhole = opening > 0 && halfWidth > 1.4 * needed;
    if (isRound(element)) return isPinhole ? needed : halfWidth;
    // A card or a slit cuts a cone across its whole depth.
    return hasOpenings(element) || element.props.count === 0
      ? Math.max(needed, coneRadius)
      : needed;
  }

  const halfHeights = new Map(elements.map((element) => [element, ownHalfHeight(element)]));
  for (const [guest, blocks] of hosts) {
    const needed = ownHalfHeight(guest) / NESTED_HEIGHT;
    for (const block of blocks) halfHeights.set(block, Math.max(needed, halfHeights.get(block)));
  }

  return {
    gauge,
    /** How far light on a face stands off it, so that the two do not flicker. */
    skin: 0.04 * gauge,
    isRound,
    halfHeightOf: (element) => halfHeights.get(element),
    isNested: (element) => hosts.get(element).length > 0,
    /** The side that no light falls on, as the sign of u, or 0 when it falls on both. */
    darkSideOf(element) {
      const [front, back] = (lighting.get(element) ?? [0, 0]).map((sum) => sum > LIT_FROM_SHARE);
      if (!back) return 1;
      return front ? 0 : -1;
    },
  };
}
