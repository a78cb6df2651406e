import { textureOf } from "../subjects/index.js";
import { EVEN_TEXTURE } from "../subjects/texture.js";
import { createFilm, enlarged } from "./film.js";
import { detailOf, gather } from "./gather.js";
import { traceGrid } from "./grid.js";
import { addStars } from "./stars.js";

/** The faint light of the room, by which an eye sees the outline of a mirror or a lens. */
const ROOM_LIGHT = 0.007;
/** A picture whose RMS blur is everywhere more than so many pixels needs only half of them each way. */
const SOFT_FROM_PIXELS = 2.5;
const FEWEST_PIXELS_IN_CELL = 4;

/** In each band. A sharp picture gains nothing from more. */
function samplesFor(blurPixels, { bands }) {
  if (blurPixels < 1.2) return 16;
  if (blurPixels < 3) return 32;
  return bands.length > 1 ? 64 : 128;
}

/** The film that a subject's light makes along some `{view, grid}`, with no more work than shows. */
export function* expose(aimed, frame, hold, { subject, size, isDraft, loupe, seesRoom }) {
  const roughs = [];
  for (const { view, grid } of aimed)
    roughs.push(yield* traceGrid(grid, view.layout, samplesFor(0, grid)));
  const details = roughs.map(detailOf);
  const leastOf = (name) => Math.min(...details.map((detail) => detail[name]));
  const cells = aimed[0].grid.count - 1;
  let cellPixels = size / cells;
  while (
    cellPixels * leastOf("leastBlur") > SOFT_FROM_PIXELS &&
    cellPixels >= 2 * FEWEST_PIXELS_IN_CELL
  )
    cellPixels /= 2;

  const levels = yield* textureOf(subject, isDraft ? 0 : cellPixels / leastOf("leastSpan"));
  const soft = createFilm(Math.round(cells * cellPixels));
  for (const [i, { view, grid }] of aimed.entries()) {
    const samples = isDraft ? 0 : samplesFor(details[i].mostBlur * cellPixels, grid);
    const traced =
      samples > roughs[i].samples ? yield* traceGrid(grid, view.layout, samples) : roughs[i];
    yield* gather(soft, traced, levels, 1 / hold.white);
    // The eye's own lens is one turn.
    if (seesRoom && view.field.course.turns.length > 1) {
      yield* gather(soft, roughs[i], EVEN_TEXTURE, ROOM_LIGHT / hold.white);
    }
  }

  const film = enlarged(soft, size);
  const starlight = { area: hold.starArea, zoom: 1 / (loupe?.width ?? 1), isDraft };
  if (subject === "stars")
    for (const { view } of aimed) yield* addStars(film, frame, view, starlight);
  return film;
}
