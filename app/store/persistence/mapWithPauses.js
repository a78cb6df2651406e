const WORK_MS = 25;

/** Maps a long list, with pauses in which the screen can be drawn and touched. */
export async function mapWithPauses(items, convert) {
  const results = [];
  let deadline = Date.now() + WORK_MS;
  for (const [index, item] of items.entries()) {
    results.push(convert(item, index));
    if (Date.now() < deadline) continue;
    await new Promise((resolve) => setTimeout(resolve));
    deadline = Date.now() + WORK_MS;
  }
  return results;
}
