import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space, type, widths }) => ({
  fill: { flex: 1 },
  row: { flexDirection: "row" },

  preview: {
    flex: 1,
    gap: space.sm,
    margin: space.sm,
    marginTop: 0,
    padding: space.md,
    overflow: "hidden",
    borderRadius: radii.frame,
    backgroundColor: colors.card,
  },
  room: { flex: 1, alignItems: "center", justifyContent: "center" },
  paper: { position: "absolute", backgroundColor: PALETTES.light.ground },
  part: { position: "absolute", overflow: "hidden" },
  pages: { alignSelf: "center", maxWidth: "100%" },

  panelBeside: { width: widths.dialog, maxWidth: "50%" },
  panelBelow: { flex: 1, width: "100%", maxWidth: widths.column, alignSelf: "center" },
  form: { gap: space.card, paddingHorizontal: space.lg, paddingBottom: space.sm },
  text: { minHeight: 4 * type.body.lineHeight, textAlignVertical: "top" },
  actions: {
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
