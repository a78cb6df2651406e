import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space }) => ({
  track: { overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.input },
  done: { height: space.xs, backgroundColor: colors.accent },
  cancel: { flexGrow: 1 },
}));
