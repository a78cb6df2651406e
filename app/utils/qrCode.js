import { encode } from "uqr";

// The standard's quiet zone, in modules.
const BORDER = 4;

/** A link's QR code: its `size` in modules, and the SVG path `d` of the dark ones. */
export function qrCodeOf(link) {
  // A screen is not scratched or folded, so larger modules help more than error correction would.
  const { data, size } = encode(link, { ecc: "L", boostEcc: true, border: BORDER });
  const runs = data.flatMap((row, y) =>
    Array.from(
      row.map(Number).join("").matchAll(/1+/g),
      ({ 0: { length }, index }) => `M${index} ${y}h${length}v1h-${length}z`,
    ),
  );
  return { size, d: runs.join("") };
}
