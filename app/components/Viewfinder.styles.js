import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii }) => ({
  frame: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.frame,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
