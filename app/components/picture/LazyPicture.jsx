import { ActivityIndicator } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { COLORS } from "../../theme.js";
import Button from "../Button.jsx";

const loadPicture = () => import("./index.js");

const WAITING = { flexGrow: 1, padding: 12 };

/**
 * Picture, fetched when it is first shown: `as` an "Inset" beside a board, or a "Stage" that fills its
 * parent. Either opens to full size.
 *   elements, moving     whole elements, and the signal of useMovingElements if they can be dragged
 *   name                 for the exported file
 *   targetId, subject    what it starts with; without them, whatever suits the bench
 *   onAdd                gets the id of a preset that would help
 *   controlOf            gives a control for the screen or eye, to show at full size
 *   size, onHide         of an inset, whose cross is on its right if it `isLeft`
 */
export default function LazyPicture({ as, ...props }) {
  const { loaded, retry } = useLoaded(loadPicture);
  const Loaded = loaded?.[as];
  if (Loaded) return <Loaded {...props} />;
  if (retry)
    return <Button compact icon="refresh" label={t("picture:notLoaded")} onPress={retry} />;
  return (
    <ActivityIndicator aria-label={t("picture:making")} color={COLORS.muted} style={WAITING} />
  );
}
