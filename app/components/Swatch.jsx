import { View } from "react-native";

import { lightColor, PALETTES, wavelengthRgb } from "../../modules/drawing/index.js";
import useStyles from "./controls.styles.js";

/** A dot in the colour of a wavelength. */
export default function Swatch({ nm }) {
  const styles = useStyles();
  const backgroundColor = lightColor(wavelengthRgb(nm), PALETTES.dark);
  return <View style={[styles.swatch, { backgroundColor }]} />;
}
