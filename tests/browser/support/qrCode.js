import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// Left to itself, it would fetch its program.
const program = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: readFileSync(program) } });

/** What a camera would read from the screen, or undefined. */
export async function scanScreen(page) {
  const [code] = await readBarcodes(await page.screenshot(), { formats: ["QRCode"] });
  return code?.text;
}
