import { useEffect } from "react";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";

/** Lets each new verdict be felt, and heard through a screen reader. */
export function useVerdictFeedback(verdict, words) {
  const { haptics } = useServices();
  const { announce } = useMessages();
  const spoken = words && t("puzzles:verdict.spoken", { ...words, remark: words.remark ?? "" });
  useEffect(() => {
    if (!verdict) return;
    if (verdict.solved) haptics.success();
    else haptics.failure();
    announce(spoken);
  }, [verdict, spoken, haptics, announce]);
}
