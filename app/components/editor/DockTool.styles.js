import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ radii, sizes }) => ({
  tool: {
    flexGrow: 1,
    minWidth: sizes.touch,
    maxWidth: 2 * sizes.touch,
    minHeight: sizes.touch,
    maxHeight: 1.5 * sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
}));
