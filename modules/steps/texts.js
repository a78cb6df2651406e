import { t } from "../text/index.js";

/**
 * A teacher's own words, or a message of the catalogue. Both may name figures, as in `{{focal}}`.
 * @typedef {string | {key: string, values?: object}} Text
 */

/** A message that differs by sign convention has a twin whose key ends in `_cartesian`. */
export function sayText(text, figures = {}, signConvention = undefined) {
  if (text.key)
    return t(text.key, { replace: { ...figures, ...text.values }, context: signConvention });
  return text.replace(/{{(\w+)}}/g, (typed, name) =>
    Object.hasOwn(figures, name) ? figures[name] : typed,
  );
}

/** What `say` gives for a text, without the `**` that mark terms in the catalogue. A teacher's own stay. */
export const sayPlainly = (text, say) => (text.key ? say(text).replaceAll("**", "") : say(text));
