import { inTurn, t } from "../../modules/text/index.js";
import { useMessages } from "../context/MessagesContext.jsx";
import { MOTION } from "../theme.js";
import { useOnceSteady } from "./useOnceSteady.js";

/** Tells screen readers some `{label, value}` readings once they hold still, so a drag does not chatter. */
export function useAnnounceAtRest(readings) {
  const text = inTurn(readings.map(({ label, value }) => t("common:labelled", { label, value })));
  const { announce } = useMessages();
  useOnceSteady(text, MOTION.readingRestMs, () => announce(text));
}
