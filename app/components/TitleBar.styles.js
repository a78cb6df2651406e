import { themedStyles } from "../hooks/themedStyles.js";
import { WINDOW_CONTROLS } from "../theme.js";

export default themedStyles(({ sizes, space }) => ({
  bar: {
    minHeight: sizes.bar,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.xs,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  large: { minHeight: sizes.row, marginTop: space.xs },
  title: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  indented: { marginLeft: WINDOW_CONTROLS.width },
  first: { marginLeft: space.lg },
  covered: { opacity: 0 },
  notice: { position: "absolute", inset: 0, justifyContent: "center", pointerEvents: "none" },
  problem: { marginHorizontal: space.md, marginBottom: space.sm },
}));
