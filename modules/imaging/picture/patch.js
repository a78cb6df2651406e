// Where no image forms, the light is a patch: a beam's round spot, a lamp's glow, a card's shadow.
import { sumOf } from "../../basics/index.js";
import { linearRgb } from "../../drawing/index.js";
import { lightOf, targetOf } from "../../engine/index.js";
import { isObject, takesReadings } from "../../kinds/index.js";
import { beamsOf, isSent, widened } from "../beams.js";
import { createSurface } from "../rays/surface.js";
import { courseOf, forwardPath } from "../routes/course.js";
import { colourSpreadMm, sharedWay } from "./bands.js";
import { cornersOf, createFilm, develop, underLoupe } from "./film.js";
import { splat } from "./splat.js";
import { wholeFrame } from "./viewpoints.js";
import { ownUpOf } from "./views.js";

const EFFORT = { draft: { rays: 2048, slices: 8 }, final: { rays: 32_768, slices: 24 } };
const FEWEST_RAYS = 128;
/** Light is caught beyond the screen's edge too, so that its dots do not thin out there. */
const OVERHANG = 1.15;
const PAST_THE_CORNERS = 1.8;

/** One set of rays carries all of a source's colours, unless they land over `pixelMm` apart. */
function bandsOfLight({ props: { wavelengthsNm } }, pupil, pilotNm, pixelMm) {
  const parts = wavelengthsNm.length > 1 && colourSpreadMm([pupil]) > pixelMm;
  return (parts ? wavelengthsNm.map((nm) => [nm]) : [wavelengthsNm]).map((together) => {
    const { tuningOf, partOf } = sharedWay(pupil, parts ? together[0] : pilotNm);
    const sumIn = (channel) => sumOf(together, (nm) => linearRgb(nm)[channel] * partOf(nm));
    return { tuningOf, tint: [0, 1, 2].map((channel) => sumIn(channel) / wavelengthsNm.length) };
  });
}

/** An Object that aims at the screen itself must light it to its corners, and not in a round spot. */
function lightFrom(source, { elements }) {
  const light = widened(lightOf(source, elements));
  const target = isObject(source) && targetOf(source, elements);
  if (!target || !takesReadings(target)) return light;
  const spreadDeg = Math.min(360, PAST_THE_CORNERS * light.props.spreadDeg);
  const beamWidthMm = PAST_THE_CORNERS * light.props.beamWidthMm;
  return { ...light, props: { ...light.props, spreadDeg, beamWidthMm } };
}

export function* patchPicture(ways, stage, { size, isDraft, loupe, held }) {
  const { rays, slices } = isDraft ? EFFORT.draft : EFFORT.final;
  const { end } = courseOf(ways[0], stage);
  const frame = underLoupe(wholeFrame(end, ownUpOf(end) ?? end.way), loupe);
  const film = createFilm(size);
  for (const way of ways) {
    const light = lightFrom(way.source, stage);
    const course = courseOf(way, stage);
    const path = forwardPath({
      ...course,
      end: createSurface(course.end, { outerMm: OVERHANG * end.outerMm }),
    });
    const { wavelengthNm } = course.last;
    const beams = beamsOf(light, way.pilot.place, path, path.tunedTo(wavelengthNm), { slices });
    const bands = bandsOfLight(light, beams[0].pupil, wavelengthNm, frame.widthMm / size);
    for (const { pupil, share, band } of beams.flatMap((beam) =>
      bands.map((it) => ({ ...beam, band: it })),
    )) {
      yield* splat(film, frame, pupil, {
        band,
        count: Math.max(FEWEST_RAYS, Math.round(rays / beams.length / bands.length / ways.length)),
        energy: share * light.props.power * (size / frame.widthMm) ** 2,
        leastRadius: 1.6,
        isSent: (x, y) => isSent(pupil, x, y),
      });
    }
  }
  const brightest = film.light.reduce((most, light) => Math.max(most, light), 0);
  if (brightest === 0 && !loupe) return null;
  const hold = { white: brightest, ...held };
  return {
    pixels: develop(film, hold.white),
    hold,
    finding: { id: "noImage" },
    stops: Math.log2(brightest / hold.white),
    widthMm: frame.widthMm,
    corners: cornersOf(frame, end),
  };
}
