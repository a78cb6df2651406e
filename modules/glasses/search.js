import { CATALOGUE, keyOf, keysOf } from "./catalogue.js";

// A step of 0.01 in the index counts as much as one of 2 in the Abbe number.
const ABBE_PER_INDEX = 200;

const INDEX_AND_ABBE = /^([12][.,]\d+)(?:[\s/;,]+(\d\d(?:[.,]\d+)?))?$/;
const GLASS_CODE = /^(\d{3})[-.\s]?(\d{3})$/;

/** The index, and perhaps the Abbe number, in "1.517 64.2" or in the glass code "517642". */
function figuresIn(query) {
  const code = GLASS_CODE.exec(query);
  if (code) return { nd: 1 + code[1] / 1000, vd: code[2] / 10 };
  const [nd, vd] = (INDEX_AND_ABBE.exec(query) ?? []).slice(1).map((it) => it?.replace(",", "."));
  return nd ? { nd: Number(nd), vd: vd && Number(vd) } : null;
}

function rankByName(glass, key) {
  const keys = keysOf(glass);
  const maker = keyOf(glass.maker);
  const withMaker = (own) => (maker + own).startsWith(key) || (own + maker).startsWith(key);
  const rank = [
    keys.includes(key),
    glass.oldKeys.includes(key),
    [...keys, ...glass.oldKeys].some((own) => own.startsWith(key)),
    keys.some((own) => own.includes(key)),
    keys.some(withMaker),
    glass.oldKeys.some(withMaker),
  ].indexOf(true);
  return rank < 0 ? Infinity : rank;
}

/** Glasses by name, old name or maker, or by nearness to an index and Abbe number: the best first. */
export function searchGlasses(query) {
  const [wanted, key] = [figuresIn(query.trim()), keyOf(query)];
  if (key === "" && query.trim() !== "") return [];
  const gapTo = ({ nd, vd }) =>
    Math.hypot(ABBE_PER_INDEX * (nd - wanted.nd), wanted.vd ? vd - wanted.vd : 0);
  return CATALOGUE.map((glass) => ({ glass, rank: wanted ? gapTo(glass) : rankByName(glass, key) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .map(({ glass }) => glass);
}
