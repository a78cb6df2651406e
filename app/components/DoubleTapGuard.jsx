import { useEffect, useState } from "react";
import { View } from "react-native";

import { MOTION } from "../theme.js";
import useStyles from "./DoubleTapGuard.styles.js";

/** Briefly covers its parent, so that the second half of a double tap answers nothing unseen. */
export default function DoubleTapGuard() {
  const styles = useStyles();
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), MOTION.doubleTapMs);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View collapsable={false} style={styles.cover} /> : null;
}
