import { roundToDecimals } from "../../modules/basics/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import { glassFromAbbe } from "../../modules/materials/index.js";

/**
 * The lenses of a published design along +x, with its first surface at x = 0.
 * `widthsMm` gives each lens's aperture; without it, each passes the axial beam with room to spare.
 */
export function designElements(design, { widthsMm, coated = true } = {}) {
  const lenses = [];
  let x = 0;
  let stopX = null;
  let lastVertexX = 0;
  design.surfaces.forEach((surface, i) => {
    if (surface.stop) stopX = x;
    if (surface.nd !== null) {
      const [least, greatest] = design.lensWidthRangesMm[lenses.length];
      const props = {
        widthMm:
          widthsMm?.[lenses.length] ?? Math.min(Math.ceil(1.1 * least), Math.floor(greatest)),
        thicknessMm: surface.thicknessMm,
        r1Mm: surface.radiusMm,
        r2Mm: design.surfaces[i + 1].radiusMm,
        glass: roundedGlass(surface),
        coated,
      };
      const id = `lens-${lenses.length + 1}`;
      lenses.push(withDefaults({ id, kind: "lens", x: tidy(x + surface.thicknessMm / 2), props }));
      lastVertexX = tidy(x + surface.thicknessMm);
    }
    x = tidy(x + surface.thicknessMm);
  });
  return { lenses, stopX, lastVertexX, imageX: x };
}

// Seven decimals keep every published digit, and keep rounding noise out of links and the inspector.
const tidy = (value) => roundToDecimals(value, 7);

function roundedGlass({ nd, vd }) {
  const { A, B } = glassFromAbbe(nd, vd);
  return { A: tidy(A), B: tidy(B) };
}
