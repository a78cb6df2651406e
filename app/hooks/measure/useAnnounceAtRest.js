import { useEffect } from "react";

import { useMessages } from "../../context/MessagesContext.jsx";
import { MOTION } from "../../theme.js";

/** Tells screen readers a reading once it has stopped changing, so that a drag does not chatter. */
export function useAnnounceAtRest(text) {
  const { announce } = useMessages();
  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(() => announce(text), MOTION.readingRestMs);
    return () => clearTimeout(timer);
  }, [text, announce]);
}
