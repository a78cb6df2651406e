import { fireBeam, placementProblem, sparePieces } from "../../modules/puzzles/index.js";
import { adjust, putOnLight } from "./moves.js";
import { warmthMeter } from "./warmth.js";

const SHOTS_PER_START = 4000;
const NICHE_MM = 30;
const NICHE_DEG = 45;

/** Layouts that are roughly alike compete for one place, so that unlike ideas stay in the running. */
const nicheOf = (pieces) =>
  pieces
    .map(({ id, x, y, angleDeg }) =>
      [id, ...[x / NICHE_MM, y / NICHE_MM, angleDeg / NICHE_DEG].map(Math.round)].join(),
    )
    .join();

function searchOnce(puzzle, mostPieces, warmthOf, random) {
  // One pool for each number of pieces, or those that spend pieces freely would crowd out the rest.
  const pools = [];
  const niches = new Map();

  function attempt(pieces) {
    const shot = fireBeam(puzzle, pieces);
    const layout = { pieces, warmth: warmthOf(shot) };
    const layouts = (pools[pieces.length] ??= []);
    const niche = nicheOf(pieces);
    if (!niches.has(niche)) niches.set(niche, layouts.length);
    const place = niches.get(niche);
    if (!(layouts[place]?.warmth > layout.warmth)) layouts[place] = layout;
    return shot.solved;
  }

  function promisingPieces() {
    const layouts = random.pick(pools);
    let best = random.pick(layouts);
    for (let rivals = layouts.length ** random.between(0, 1.1); rivals > 1; rivals--) {
      const rival = random.pick(layouts);
      if (rival.warmth > best.warmth) best = rival;
    }
    return best.pieces;
  }

  /** The pieces that stay, and one more or one changed. */
  function vary(pieces) {
    const lifted = random.pick(pieces);
    const others = pieces.filter((piece) => piece !== lifted);
    if (lifted && random.chance(0.5)) return [others, adjust(lifted, random)];
    const staying = pieces.length < mostPieces && random.chance(0.7) ? pieces : others;
    const [spare] = random.pick(sparePieces(puzzle, staying).filter((copies) => copies.length > 0));
    const { rays } = fireBeam(puzzle, staying);
    return [staying, putOnLight(puzzle, { pieces: staying, rays }, spare, random)];
  }

  attempt([]);
  for (let shots = 0; shots < SHOTS_PER_START;) {
    const [staying, piece] = vary(promisingPieces());
    if (placementProblem(puzzle, staying, piece)) continue;
    shots++;
    if (attempt([...staying, piece])) return { pieces: [...staying, piece], shots };
  }
  return { pieces: null, shots: SHOTS_PER_START };
}

/**
 * Looks for a legal win with at most `mostPieces`, at any position and angle, without a glance at
 * the stored solution. Returns `{pieces, shots}`; `pieces` is null when `mostShots` found none.
 */
export function findWin(puzzle, { mostPieces, mostShots, random }) {
  if (fireBeam(puzzle, []).solved) return { pieces: [], shots: 1 };
  const warmthOf = warmthMeter(puzzle);
  let shots = 1;
  while (mostPieces > 0 && shots < mostShots) {
    const result = searchOnce(puzzle, mostPieces, warmthOf, random);
    shots += result.shots;
    if (result.pieces) return { pieces: result.pieces, shots };
  }
  return { pieces: null, shots };
}
