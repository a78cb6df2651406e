import { clamp } from "../../basics/index.js";
import { field } from "../../kinds/index.js";
import { abbeOf, glassFromAbbe, materialNamed } from "../../materials/index.js";
import { phrase } from "../../text/index.js";
import { NAMED_GLASSES } from "../named.js";
import { derived, edited } from "./builders.js";

const UNNAMED = { material: null, materialData: null };

const indexOf = (props) => abbeOf(props).nd;

function abbeNumberOf(props) {
  const { vd } = abbeOf(props);
  return Number.isFinite(vd) ? vd : (props.glass.abbe ?? null);
}

/** For a named material, the terms that match it in the visible. */
const cauchyTermsOf = (props) =>
  props.material === null ? props.glass : glassFromAbbe(indexOf(props), abbeOf(props).vd);

const builtIn = derived(
  field.choice("material", Object.keys(NAMED_GLASSES), { hasCatalogues: true }),
  ({ material, materialData }) =>
    material && !materialData ? materialNamed(material).id : material,
  (id) => NAMED_GLASSES[id],
);

/** A glass from the catalogues reads as its name, and is set as the props that carry it. */
const material = {
  ...builtIn,
  set: (element, value) =>
    value?.glass
      ? edited(element, { props: { ...element.props, ...value } })
      : builtIn.set(element, value),
};

/** A glass by name, by its refractive index and Abbe number, or by Cauchy's terms. */
export function glassParameters(_name, { parts, abbe: abbeField }) {
  function glassOf(index, abbe) {
    const { A, B } = glassFromAbbe(index, abbe ?? Infinity);
    if (B > parts.B.max) return { problem: phrase("studio:problems.tooDispersive") };
    // At an index of 1 every Abbe number gives the same terms, so it is kept beside them.
    const kept = index === 1 &&
      abbe !== null && { abbe: clamp(abbe, abbeField.min, abbeField.max) };
    return { ...UNNAMED, glass: { A: clamp(A, parts.A.min, parts.A.max), B, ...kept } };
  }
  const termOf = (term) =>
    derived(
      parts[term],
      (props) => cauchyTermsOf(props)[term],
      (value, props) => {
        const { A, B } = cauchyTermsOf(props);
        return { ...UNNAMED, glass: { A, B, [term]: value } };
      },
    );
  return [
    material,
    derived(field.refractiveIndex("refractiveIndex", parts.A.fallback), indexOf, (index, props) =>
      glassOf(index, abbeNumberOf(props)),
    ),
    derived(abbeField, abbeNumberOf, (abbe, props) => glassOf(indexOf(props), abbe)),
    termOf("A"),
    termOf("B"),
  ];
}
