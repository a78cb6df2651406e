import { cosDeg, sinDeg } from "../../basics/index.js";
import {
  curvesBetween,
  enclosedArea,
  encloses,
  flatSheet,
  gradedIndex,
  modeOf,
  ROLE,
} from "../../kinds/index.js";
import { cauchyIndex } from "../../materials/index.js";
import { TIE_MM } from "../constants.js";
import { boxAround } from "./Box.js";
import { Matter } from "./Matter.js";
import { Surface } from "./Surface.js";

/** An order after that of every part. */
export const LAST = 1 << 20;

const MANY_CURVES = 12;
const BANDS = 16;

function crystalOf({ angleDeg, props }) {
  const { ordinaryN, extraordinaryN, axisDeg, axisOutOfPlane, rotationDegPerMm } = props;
  return {
    axisX: cosDeg(angleDeg + axisDeg),
    axisY: sinDeg(angleDeg + axisDeg),
    axisOutOfPlane,
    isActive: rotationDegPerMm !== 0 && !axisOutOfPlane,
    sIndex: axisOutOfPlane ? extraordinaryN : ordinaryN,
    pIndexAlongAxis: ordinaryN,
    pIndexAcrossAxis: axisOutOfPlane ? ordinaryN : extraordinaryN,
  };
}

const actsAlongTheWay = ({ material, absorptionPerMm, scatterPerMm, rotationDegPerMm }) =>
  Boolean(material || absorptionPerMm || scatterPerMm || rotationDegPerMm);

const isConvex = (sides) =>
  sides.every(({ ux, uy }, i) => {
    const next = sides[(i + 1) % sides.length];
    return ux * next.uy - uy * next.ux > 0;
  });

/** An element as the tracer sees it: a sheet, or a body that is also the medium inside it. */
export class Part {
  constructor(element, index) {
    const { props } = element;
    this.id = element.id;
    this.index = index;
    this.element = element;
    this.props = props;
    const { id: mode, role, shape, traits } = modeOf(element);
    this.role = role;
    this.mode = mode;
    this.isBody = this.role === ROLE.BODY;
    this.isAperture = this.role === ROLE.APERTURE;
    this.takesReadings = this.role === ROLE.DETECTOR || this.role === ROLE.SCREEN;

    this.x = element.x;
    this.y = element.y;
    this.cos = cosDeg(element.angleDeg);
    this.sin = sinDeg(element.angleDeg);
    // A slit may have a million openings, so they are found by arithmetic on one whole plate.
    this.curves = (traits.hasOpenings ? flatSheet(props.lengthMm) : shape(props)).curves;
    this.area = this.isBody ? enclosedArea(this.curves) : 0;
    this.hasCorners = this.isBody && props.shape !== "disc";

    this.matter = this.isBody ? new Matter(props) : null;
    this.isGraded = traits.isGraded === true;
    /** Its Cauchy terms, where they alone give its index. */
    this.glass =
      props.glass && !props.material && !this.isGraded
        ? { A: props.glass.A, B: props.glass.B }
        : null;
    /** The index last noted, and the wavelength for which it holds everywhere. */
    this.lastIndex = 1;
    this.lastNm = NaN;
    this.crystal = traits.isBirefringent ? crystalOf(element) : null;
    this.coated = props.coated === true;
    /** Whether a ray's way through it may be other than one straight line. */
    this.steersLight = this.isGraded || this.crystal !== null;
    this.changesLight = this.steersLight || (this.isBody && actsAlongTheWay(props));

    // The scene fills these in, and each surface's `id` and `order`.
    this.order = LAST;
    /** Whether nothing can touch it. */
    this.isAlone = false;
    /** The bodies that may surround some of this one, smallest first. */
    this.largerNeighbours = [];

    this.surfaces = this.curves.map((curve) => new Surface(this, curve));
    /** Whether its own faces may touch each other, or are too many to search without the grid. */
    this.isIntricate =
      traits.followsPath === true ||
      (props.shape === "polygon" &&
        (this.curves.length > MANY_CURVES || Boolean(props.arcsDeg) || !isConvex(this.surfaces)));
    this.box = boxAround(this.surfaces);
    this.bands = this.curves.length > MANY_CURVES ? new Map() : null;
    this.bandMm = (this.box.top - this.box.bottom) / BANDS;
  }

  /** Its refractive index for a ray's wavelength, where the ray is. */
  indexFor(ray) {
    if (this.lastNm !== ray.wavelengthNm) this.noteIndexFor(ray);
    return this.lastIndex;
  }

  noteIndexFor(ray) {
    const { glass } = this;
    const { wavelengthNm } = ray;
    this.lastIndex =
      glass === null ? this.indexAtPoint(ray, wavelengthNm) : cauchyIndex(glass, wavelengthNm);
    if (!this.isGraded) this.lastNm = wavelengthNm;
  }

  indexAtPoint(point, wavelengthNm) {
    const { index } = this.matter.at(wavelengthNm);
    return this.isGraded ? gradedIndex(this.props, index, this.gradeOf(point)) : index;
  }

  /** A point's v. */
  heightOf({ x, y }) {
    return (y - this.y) * this.cos - (x - this.x) * this.sin;
  }

  /** What a graded index depends on: v, or in a disc the distance from the centre. */
  gradeOf(point) {
    if (this.hasCorners) return this.heightOf(point);
    const x = point.x - this.x;
    const y = point.y - this.y;
    return Math.sqrt(x * x + y * y);
  }

  /** The least and greatest that its points measure along another part's u axis. */
  spanAlong({ cos, sin }) {
    const span = { least: Infinity, greatest: -Infinity };
    for (let i = 0; i < this.surfaces.length; i++) {
      const surface = this.surfaces[i];
      const middle = surface.middleX * cos + surface.middleY * sin;
      const reach = surface.reachAlong(cos, sin);
      if (middle - reach < span.least) span.least = middle - reach;
      if (middle + reach > span.greatest) span.greatest = middle + reach;
    }
    return span;
  }

  /** Whether there is room between the two along this one's axis, as in any train of lenses. */
  isClearOf(other) {
    const own = this.spanAlong(this);
    const others = other.spanAlong(this);
    return others.least > own.greatest || others.greatest < own.least;
  }

  /** The curves that may reach height v. Those of a large polygon are kept by band of height. */
  curvesNear(v) {
    const { curves, bands, bandMm } = this;
    if (bands === null) return curves;
    const band = Math.floor(v / bandMm) | 0;
    if (!bands.has(band)) {
      const low = band * bandMm;
      bands.set(band, curvesBetween(curves, low - TIE_MM, low + bandMm + TIE_MM));
    }
    return bands.get(band);
  }

  contains(point) {
    const x = point.x - this.x;
    const y = point.y - this.y;
    const v = y * this.cos - x * this.sin;
    return encloses(this.curvesNear(v), x * this.cos + y * this.sin, v);
  }
}
