import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space, wide }) => ({
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.lg,
    paddingHorizontal: wide ? space.lg : space.gutter,
    paddingTop: space.hair,
    paddingBottom: wide ? space.hair : space.lg,
  },
  button: { flexGrow: 1, paddingHorizontal: space.lg },
}));
