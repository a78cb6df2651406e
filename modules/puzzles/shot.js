import { traceRays } from "../engine/index.js";

/** The part of the source's light that every target must receive. */
export const REQUIRED_SHARE = 0.05;

// Far more than a solution needs, yet a phone stays quick when glass is piled up at random.
const SEGMENT_BUDGET = 8000;
const SPARE_PIECES_FOR_TWO_STARS = 2;
const ROUNDING = 1e-9;

export const isLit = (share) => share >= REQUIRED_SHARE - ROUNDING;

export const traceBoard = (puzzle, pieces, budget = SEGMENT_BUDGET) =>
  traceRays([...puzzle.board, ...pieces], { budget });

/** How far along segment i, from 0 to 1, it first lies in the target; null if it never does. */
function entryAlong(rays, i, { x, y, radiusMm }) {
  const dx = rays.x2[i] - rays.x1[i];
  const dy = rays.y2[i] - rays.y1[i];
  const toCentreX = x - rays.x1[i];
  const toCentreY = y - rays.y1[i];
  const outside = toCentreX ** 2 + toCentreY ** 2 - radiusMm ** 2;
  if (outside <= 0) return 0;
  const ahead = toCentreX * dx + toCentreY * dy;
  const discriminant = ahead ** 2 - (dx ** 2 + dy ** 2) * outside;
  if (ahead <= 0 || discriminant < 0) return null;
  const entry = outside / (ahead + Math.sqrt(discriminant));
  return entry <= 1 ? entry : null;
}

/** Light is counted as it first enters. Whatever comes of it later, it is not counted again. */
function shareEntering(rays, target) {
  const counted = new Uint8Array(rays.count);
  let total = 0;
  for (let i = 0; i < rays.count; i++) {
    if (rays.parent[i] >= 0 && counted[rays.parent[i]]) {
      counted[i] = 1;
      continue;
    }
    const entry = entryAlong(rays, i, target);
    if (entry === null) continue;
    counted[i] = 1;
    total += rays.share[i] ** (1 - entry) * rays.endShare[i] ** entry;
  }
  return total;
}

function starsForPieces(used, minPieces) {
  if (used <= minPieces) return 3;
  return used <= minPieces + SPARE_PIECES_FOR_TWO_STARS ? 2 : 1;
}

export function fireBeam(puzzle, pieces) {
  const rays = traceBoard(puzzle, pieces);
  const shares = puzzle.targets.map((target) => shareEntering(rays, target));
  const solved = shares.every(isLit);
  return {
    // Trapped light is part of the game, so the board is not to mark its end as a fault.
    rays: { ...rays, power: { ...rays.power, truncated: 0 } },
    isCutShort: isLit(rays.power.truncated),
    shares,
    solved,
    stars: solved ? starsForPieces(pieces.length, puzzle.minPieces) : 0,
  };
}
