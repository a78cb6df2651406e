import { screen, slit, source } from "../parts.js";

export default {
  id: "double-slit",
  title: "Double slit",
  idea: "Where rays give way to waves",
  topics: ["Young's experiment", "interference", "diffraction"],
  elements: [
    source("first-laser", { x: -30, y: 50, wavelengthsNm: [633] }),
    source("second-laser", { x: -30, y: -30, wavelengthsNm: [633] }),
    slit("wide-pair", { y: 50, count: 2, pitchMm: 0.05, widthMm: 0.0125 }),
    slit("close-pair", { y: -30, count: 2, pitchMm: 0.01, widthMm: 0.0025 }),
    screen("first-screen", { x: 200, y: 50, lengthMm: 40 }),
    screen("second-screen", { x: 200, y: -30, lengthMm: 100 }),
  ],
  overlays: { brightness: 1 },
  note: `
If light were only rays, two slits would make two bright lines. Make them fine enough and close
enough, and you get a whole row of stripes instead, with the brightest one directly behind the
barrier between the slits.

Waves diffract, or spread, from both slits. One laser lights both, so the waves are *coherent*: they
have the same frequency and a constant phase difference. In the middle of the screen they have come
equally far, so crest meets crest. A little to one side, one has travelled half a wavelength
further, crest meets trough, and light added to light makes darkness. Further out this *path
difference* is a whole wavelength, and they are in phase again. For wavelength λ, slit separation s
and screen distance D, the stripes, or *fringes*, have a spacing w = λD/s.

The first pair of slits is 0.05 mm apart. With light of 633 nm and a screen 200 mm away, its stripes
come every 2.53 mm, so zoom in to see them. The second pair is five times closer, and its stripes
are five times wider. The lines drawn here show where the wave's energy goes. They are not paths
through one slit or the other.

The stripes still build up if photons are sent one at a time, and electrons make them too. You can
see their cousins by looking at a distant street lamp through the weave of an umbrella.

## Interfere

- Cover one slit, by setting the **Number of slits** of Slit 2 to 1. The stripes vanish, and places that
  were dark become *brighter*.
- Change the **Colour** of Source 1 to Blue. Shorter waves need a smaller path difference, and the
  spacing closes to 1.84 mm.
`,
};
