import { isRecord } from "../../../modules/basics/index.js";

/** The JSON object in a stored text, or null if the text is damaged. */
export function parseObject(text) {
  try {
    const data = JSON.parse(text);
    return isRecord(data) ? data : null;
  } catch {
    return null;
  }
}
