import { useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";

import { pngFile } from "../../../modules/viewer/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import styles from "./Darkroom.styles.js";
import ViewerPage from "../viewer/ViewerPage.jsx";

/** Runs the viewer page out of sight until `develop(page)` has made a PNG, and hands that over. */
export default function Darkroom({ name, develop, onDone }) {
  const page = useRef(null);
  const shareFile = useShareFile();
  const { warn } = useMessages();

  const start = useEffectEvent(async () => {
    try {
      shareFile(pngFile(name, await develop(page.current)));
    } catch (error) {
      warn(`The image could not be made. ${error.message} The worksheet drawing still works.`);
    }
    onDone();
  });
  useEffect(() => void start(), []);

  return (
    <View aria-hidden style={styles.unseen}>
      <ViewerPage ref={page} unseen label="Image export" />
    </View>
  );
}
