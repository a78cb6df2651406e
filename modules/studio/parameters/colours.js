import { withValueAt } from "../../basics/index.js";
import { field } from "../../kinds/index.js";
import { phrase } from "../../text/index.js";
import { NAMED_BANDS, NAMED_DYES, NAMED_SURFACES } from "../named.js";
import { derived, oneOf } from "./builders.js";

const DYED_ABSORPTION_PER_MM = 0.08;
const FIRST_BAND_NM = [400, 550];

/** The band that a medium takes when it is given one: its dye's, if it has a named dye. */
const firstBandOf = ({ emissionNm }) =>
  Object.values(NAMED_DYES).find((named) => named.emissionNm === emissionNm)?.absorbBandNm ??
  FIRST_BAND_NM;

export function bandParameters(name, { id, item, nullLabel }) {
  const ends = [`${id}.from`, `${id}.to`].map((endId, i) =>
    derived(
      {
        ...item,
        id: endId,
        label: phrase(`kinds:bandEnds.${endId}`),
        usedWhen: (props) => props[name] !== null,
      },
      (props) => props[name][i],
      (value, props) => ({ [name]: withValueAt(props[name], [i], value) }),
    ),
  );
  if (!nullLabel) return [oneOf("tint", NAMED_BANDS), ...ends];
  if (name === "reflectBandNm") return [oneOf("surfaceColour", NAMED_SURFACES), ...ends];
  const isLimited = derived(
    field.toggle(id, false),
    (props) => props[name] !== null,
    (limited, props) => ({ [name]: limited ? firstBandOf(props) : null }),
  );
  return [isLimited, ...ends];
}

// A dye that absorbs nothing would not glow, and taking it out leaves the solvent clear.
export const dye = oneOf("dye", NAMED_DYES, ({ fluorescent }, props) =>
  fluorescent
    ? { absorptionPerMm: props.absorptionPerMm || DYED_ABSORPTION_PER_MM }
    : { absorptionPerMm: 0, absorbBandNm: null },
);
