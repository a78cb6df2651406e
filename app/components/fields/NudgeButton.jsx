import { useEffect, useEffectEvent, useState } from "react";

import { MOTION } from "../../theme.js";
import IconButton from "../IconButton.jsx";

/** An IconButton that nudges once when tapped, and again and again while it is held. */
export default function NudgeButton({ onNudge, ...button }) {
  const [held, setHeld] = useState(false);
  const nudge = useEffectEvent(onNudge);
  useEffect(() => {
    if (!held) return undefined;
    const timer = setInterval(() => nudge(), MOTION.repeatMs);
    return () => clearInterval(timer);
  }, [held]);
  return (
    <IconButton
      filled
      repeats
      onPress={() => onNudge()}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      {...button}
    />
  );
}
