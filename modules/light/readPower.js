// The power on one screen, and nothing else, which is all that most sweeps ask for.
import { sumOf } from "../basics/index.js";
import { layOut } from "./layout.js";
import { POWER } from "./quality.js";
import { intensityOf } from "./screens/reading.js";
import { BANDS_ERROR, powerByBands } from "./sources/bands.js";
import { Survey } from "./Survey.js";

const BANDS_SHARE = 0.2;

/** It keeps no rays, so that those of one family are forgotten before the next is traced. */
class PowerSurvey extends Survey {
  constructor(layout, scale) {
    super(layout);
    this.scale = scale;
    this.direct = 0;
    this.spread = 0;
    this.hasSpread = false;
    this.toEmit = sumOf(layout.tracer.sources, ({ element }) => element.props.power);
  }

  keep(family, patches) {
    for (const patch of patches.values()) {
      this[this.hasSpread ? "spread" : "direct"] += intensityOf([patch]);
      this.isCut ||= patch.exposure.isCut;
    }
    this.layout.leastLanded = (this.direct + this.spread) / this.toEmit;
  }

  *followSpread(origins) {
    const { layout } = this;
    const wanted = { elementId: layout.powerOn, known: this.direct, scale: this.scale };
    this.hasSpread = true;
    const bands = yield* layout.budget.within(BANDS_SHARE, powerByBands(layout, origins, wanted));
    if (bands === null) return yield* super.followSpread(origins);
    this.spread = bands.power;
    this.isCut ||= bands.isCut;
  }
}

/** index.js describes what it returns. */
export function* readPower(elements, elementId, scale = 0) {
  const survey = new PowerSurvey(layOut(elements, POWER, elementId), scale);
  yield* survey.followAll();
  const intensity = survey.direct + survey.spread;
  const error = survey.hasSpread ? BANDS_ERROR * Math.max(intensity, scale) : 0;
  return { elementId, intensity, error, isCut: survey.mayHaveSpoilt(intensity) };
}
