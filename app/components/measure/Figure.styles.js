import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ formFactor, radii, widths }) => ({
  window: { overflow: "hidden", borderRadius: radii.tile, backgroundColor: PALETTES.dark.ground },
  plot: { height: formFactor === "phone" ? widths.lowPlot : widths.plot },
  low: { height: widths.lowPlot },
  dial: { width: widths.dial, height: widths.dial },
}));
