import { parameter } from "../parts.js";
import { brightnessAt, growthOf, PROFILE, SLIT_WIDTH, widthControl } from "../waves/slitBench.js";
import { starBench } from "./bench.js";
import { leastAperture } from "./questions.js";

// At Rayleigh's limit, the light midway between two slit patterns is 8/π² of the peak.
const IS_RESOLVED = ["<", brightnessAt(0), 0.82];
const MERGED = { id: "merged", when: ["not", IS_RESOLVED] };

// For green light, this aperture has its limit at 0.9°.
const APERTURE_MM = 0.035;
const TOO_CLOSE = { apartDeg: 0.6, widthMm: APERTURE_MM };
const MAGNIFIED = starBench({ ...TOO_CLOSE, hasEyepiece: true });

const APART = ["-", parameter("lower", "angle"), parameter("upper", "angle")];
const LIMIT = ["asin", ["/", ["/", parameter("upper", "wavelengths.0"), 1e6], SLIT_WIDTH]];

export default {
  id: "resolution",
  syllabi: ["aLevel"],
  cover: starBench({ apartDeg: 2, widthMm: APERTURE_MM }).scheme,
  everyStep: { instrument: PROFILE },
  steps: [
    {
      id: "merge",
      kind: "reach",
      phase: "explore",
      ...starBench({ apartDeg: 2, widthMm: APERTURE_MM }),
      controls: [
        {
          of: "lower",
          set: "swing",
          fromDeg: 179,
          range: [0.3, 2.4],
          step: 0.1,
          label: "starsApart",
        },
      ],
      figures: { limit: LIMIT },
      until: ["near", APART, LIMIT, 0.11],
      solution: [0.9],
      mistakes: [
        { id: "apart", when: [">", APART, LIMIT] },
        { id: "close", when: ["<", APART, LIMIT] },
      ],
    },
    {
      id: "magnify",
      kind: "choose",
      phase: "predict",
      ...starBench(TOO_CLOSE),
      bounds: MAGNIFIED.bounds,
      light: "on",
      reveal: { scheme: MAGNIFIED.scheme, marks: MAGNIFIED.marks },
      right: "one",
      options: [
        { id: "two", holds: IS_RESOLVED },
        { id: "one", holds: ["and", ["not", IS_RESOLVED], [">", growthOf(brightnessAt(4)), 2]] },
        { id: "same", holds: ["near", growthOf(brightnessAt(4)), 1, 0.1] },
      ],
    },
    {
      id: "aperture",
      kind: "reach",
      phase: "observe",
      ...starBench(TOO_CLOSE),
      controls: [widthControl({ range: [0.02, 0.1], step: 0.005, label: "aperture" })],
      until: IS_RESOLVED,
      solution: [0.07],
      mistakes: [
        { id: "narrower", when: ["<", SLIT_WIDTH, APERTURE_MM], example: [0.025] },
        { ...MERGED, example: [0.04] },
      ],
    },
    {
      id: "wavelength",
      kind: "reach",
      phase: "observe",
      ...starBench({ ...TOO_CLOSE, widthMm: 0.045 }),
      controls: [{ of: ["upper", "lower"], set: "wavelengths.0", range: [400, 700], step: 25 }],
      until: IS_RESOLVED,
      solution: [450],
      mistakes: [{ ...MERGED, example: [650] }],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      ...MAGNIFIED,
      instrument: null,
      right: "already",
      options: [{ id: "weak" }, { id: "focus" }, { id: "already" }],
    },
    { id: "design", ...leastAperture(640, 0.016) },
  ],
};
