import useStyles from "./layout.styles.js";
import Touchable from "./Touchable.jsx";

/** The 4:3 picture that fits inside the border of a card of this width. */
export const pictureSize = (width) => ({ width: width - 2, height: Math.round((width * 3) / 4) });

export default function Card({ width, ...rest }) {
  const styles = useStyles();
  return <Touchable style={[styles.card, { width }]} {...rest} />;
}
