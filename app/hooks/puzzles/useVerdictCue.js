import { useEffect } from "react";

import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";

/** Lets each new verdict be felt, and heard through a screen reader. */
export function useVerdictCue(verdict, words) {
  const { haptics } = useServices();
  const { announce } = useMessages();
  const spoken = words && `${words.title}. ${words.detail}`;
  useEffect(() => {
    if (!verdict) return;
    if (verdict.solved) haptics.success();
    else haptics.failure();
    announce(spoken);
  }, [verdict, spoken, haptics, announce]);
}
