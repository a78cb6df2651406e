import { Platform } from "react-native";

import { useAnnouncement } from "../context/MessagesContext.jsx";
import useStyles from "./messages.styles.js";
import Text from "./Text.jsx";

/** Browsers have no call that announces text; screen readers watch this region instead. */
export default function LiveRegion() {
  const styles = useStyles();
  const announcement = useAnnouncement();
  if (Platform.OS !== "web") return null;
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {announcement}
    </Text>
  );
}
