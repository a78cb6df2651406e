export const isObject = (data) => typeof data === "object" && data !== null && !Array.isArray(data);

/** The JSON object in a stored text, or null if the text is damaged. */
export function parseObject(text) {
  try {
    const data = JSON.parse(text);
    return isObject(data) ? data : null;
  } catch {
    return null;
  }
}
