import { seededRandom } from "../../../modules/basics/index.js";
import { createTracer, ENDED, startOnSource } from "../../../modules/engine/index.js";

/** The power on a screen by counting random rays, each of which takes one branch at every surface. */
export function countedPower(elements, screenId, rays) {
  const tracer = createTracer(elements, { hasRoutes: false });
  const screen = elements.findIndex(({ id }) => id === screenId);
  const { between } = seededRandom(1);
  const random = () => between(0, 1);

  function lands(start) {
    for (let segments = tracer.first(start, false), power = 1, before = null; ;) {
      let left = random() * power;
      const isChosen = (each) => (left -= each.intensity ?? each.power) < 0;
      const spread = before?.spread.find(isChosen);
      if (spread) return lands(spread.start(random(), random()));
      const segment = segments.find(isChosen);
      if (!segment && before?.ended === ENDED.DETECTED)
        return before.element === screen && left < before.endIntensity;
      if (!segment || segment.bounces > 200) return false;
      [segments, power, before] = [tracer.next(segment, 0), segment.intensity, segment];
    }
  }

  let landed = 0;
  for (const { element } of tracer.sources) {
    const { wavelengthsNm, power } = element.props;
    for (let i = 0; i < rays; i++) {
      const across = (i + 0.5) / rays - 0.5;
      const start = startOnSource(element, across, across);
      if (lands({ ...start, wavelengthNm: wavelengthsNm[i % wavelengthsNm.length] }))
        landed += power / rays;
    }
  }
  return landed;
}
