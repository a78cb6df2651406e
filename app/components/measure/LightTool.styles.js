import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ radii, space }) => ({
  bar: {
    height: space.section,
    flexDirection: "row",
    gap: space.hair,
    overflow: "hidden",
    borderRadius: radii.dial,
  },
  part: { minWidth: space.hair },
}));
