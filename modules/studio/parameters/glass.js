import { clamp } from "../../basics/index.js";
import { field } from "../../kinds/index.js";
import { abbeOfGlass, glassFromAbbe } from "../../materials/index.js";
import { phrase } from "../../text/index.js";
import { NAMED_GLASSES } from "../named.js";
import { derived, oneOf } from "./builders.js";

const indexOf = ({ glass }) => abbeOfGlass(glass).nd;

const abbeOf = ({ glass }) => (glass.B === 0 ? (glass.abbe ?? null) : abbeOfGlass(glass).vd);

/** A glass by name, by its refractive index and Abbe number, or by Cauchy's terms. */
export function glassParameters(_name, { parts, abbe: abbeField }) {
  function glassOf(index, abbe) {
    const { A, B } = glassFromAbbe(index, abbe ?? Infinity);
    if (B > parts.B.max) return { problem: phrase("studio:problems.tooDispersive") };
    // At an index of 1 every Abbe number gives the same terms, so it is kept beside them.
    const kept = index === 1 &&
      abbe !== null && { abbe: clamp(abbe, abbeField.min, abbeField.max) };
    return { glass: { A: clamp(A, parts.A.min, parts.A.max), B, ...kept } };
  }
  const termOf = (term) =>
    derived(
      parts[term],
      ({ glass }) => glass[term],
      (value, { glass: { A, B } }) => ({ glass: { A, B, [term]: value } }),
    );
  return [
    oneOf("material", NAMED_GLASSES),
    derived(field.refractiveIndex("refractiveIndex", parts.A.fallback), indexOf, (index, props) =>
      glassOf(index, abbeOf(props)),
    ),
    derived(abbeField, abbeOf, (abbe, props) => glassOf(indexOf(props), abbe)),
    termOf("A"),
    termOf("B"),
  ];
}
