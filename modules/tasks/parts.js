import * as v from "valibot";

import { phrase, PhrasedError } from "../text/index.js";

export const damagedAt = (name) =>
  new PhrasedError(phrase("scheme:refusals.taskDamaged", { name }));

export function readPart(name, schema, data) {
  const { success, output } = v.safeParse(schema, data, { abortEarly: true });
  if (success) return output;
  throw damagedAt(name);
}
