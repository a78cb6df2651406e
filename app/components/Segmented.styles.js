import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii }) => ({
  group: { flexDirection: "row", borderRadius: radii.tile, backgroundColor: colors.input },
  segment: { flexGrow: 1, flexShrink: 1, backgroundColor: colors.input },
  even: { flexBasis: 0 },
}));
