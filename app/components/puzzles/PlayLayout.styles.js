import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space, widths }) => ({
  goal: { marginHorizontal: space.gutter, marginBottom: space.sm },
  // A refusal lies over the goal, so that the board does not move under a finger.
  covered: { opacity: 0 },
  refusal: { position: "absolute", inset: 0 },
  body: { flex: 1 },
  bodyBeside: { flexDirection: "row", paddingBottom: space.sm },
  board: { marginHorizontal: space.sm },
  below: {
    flexGrow: 0,
    width: "100%",
    maxWidth: widths.column,
    maxHeight: "55%",
    alignSelf: "center",
  },
  side: { flexGrow: 0, width: widths.dialog, maxWidth: "50%" },
  deckContent: { flexGrow: 1, justifyContent: "center" },
  keys: { marginTop: space.md, marginHorizontal: space.xs },
  deck: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
