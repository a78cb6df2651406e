import assert from "node:assert/strict";

/** Everything that was written is still there. A later release may add to it. */
export function assertKeeps(read, written, path = "") {
  if (typeof written !== "object" || written === null) return assert.equal(read, written, path);
  if (Array.isArray(written)) assert.equal(read?.length, written.length, path);
  for (const key in written) {
    if (key !== "schemaVersion") assertKeeps(read?.[key], written[key], `${path}/${key}`);
  }
}
