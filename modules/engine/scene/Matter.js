import { groupIndexAt, indexAt, materialAbsorptionAt } from "../../materials/index.js";
import { dyeAbsorptionAt, rotationAt, scatteringAt } from "../laws/matter.js";

// A part outlives its trace, and a sweep of the wavelength must not fill it.
const MOST_WAVELENGTHS = 4096;

/** What a body is made of. Its figures are worked out once for each wavelength. */
export class Matter {
  constructor(props) {
    this.props = props;
    this.byWavelength = null;
    this.lastNm = NaN;
    this.last = null;
  }

  at(wavelengthNm) {
    if (wavelengthNm !== this.lastNm) {
      this.last = this.byWavelength?.get(wavelengthNm) ?? this.workOut(wavelengthNm);
      this.lastNm = wavelengthNm;
    }
    return this.last;
  }

  workOut(wavelengthNm) {
    const { props } = this;
    // A crystal has no `glass`: its indices depend on the wave, and not on the wavelength.
    const index = props.glass ? indexAt(props, wavelengthNm) : NaN;
    const dyePerMm = dyeAbsorptionAt(props, wavelengthNm);
    const scatterPerMm = scatteringAt(props, wavelengthNm);
    const figures = {
      index,
      /** By how much the group index exceeds the refractive index. */
      groupExcess: props.glass ? groupIndexAt(props, wavelengthNm) - index : 0,
      dyePerMm,
      scatterPerMm,
      lossPerMm: dyePerMm + scatterPerMm + materialAbsorptionAt(props, wavelengthNm),
      rotationDegPerMm: rotationAt(props, wavelengthNm),
    };
    if (!(this.byWavelength?.size < MOST_WAVELENGTHS)) this.byWavelength = new Map();
    this.byWavelength.set(wavelengthNm, figures);
    return figures;
  }
}
