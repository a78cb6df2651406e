import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space, type, widths }) => ({
  deck: { flexGrow: 1, justifyContent: "space-between", gap: space.xs },
  panel: { gap: space.sm, padding: space.sm },
  kinds: { flexDirection: "row", flexWrap: "wrap" },
  kind: {
    width: "20%",
    alignItems: "center",
    paddingVertical: space.hair + 1,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  paired: { width: "50%" },
  chosen: { backgroundColor: colors.accentFill, borderColor: colors.accentOutline },
  presets: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  preset: {
    alignItems: "center",
    overflow: "hidden",
    paddingTop: space.xs,
    paddingBottom: space.hair,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: PALETTES.dark.ground,
  },
  deckPreset: { width: widths.tile },
  sidePreset: { width: "31.8%" },
  belowPreset: { width: "23.6%" },
  flankedPreset: { width: "48.4%" },
  caption: { minHeight: 2 * type.caption.lineHeight, justifyContent: "center" },
  name: { paddingHorizontal: space.hair, textAlign: "center" },
}));
