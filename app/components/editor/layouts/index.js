import BelowLayout from "./BelowLayout.jsx";
import DeckLayout from "./DeckLayout.jsx";
import FlankedLayout from "./FlankedLayout.jsx";
import SideLayout from "./SideLayout.jsx";

/**
 * The ways to arrange the editor, by the id that useEditorLayout picks. Each takes:
 *   room                          "tall", "short" or "cramped"
 *   showing                       "palette", "inspector" or "instruments", where they take turns
 *   board, readouts, instruments  views to place; the last two may be false
 *   controls                      `{mode, commands, dragged, onMode, onFit, onShowPalette}`
 */
export const LAYOUTS = {
  deck: DeckLayout,
  side: SideLayout,
  below: BelowLayout,
  flanked: FlankedLayout,
};
