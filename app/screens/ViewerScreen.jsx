import { useState } from "react";
import { useSelector } from "react-redux";

import Hint from "../components/Hint.jsx";
import IconButton from "../components/IconButton.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import ShareSheet from "../components/share/ShareSheet.jsx";
import SchemeStage from "../components/viewer/SchemeStage.jsx";
import Viewfinder from "../components/Viewfinder.jsx";
import { useServices } from "../context/ServicesContext.js";
import { selectScheme } from "../store/editorSlice.js";
import useStyles from "./ViewerScreen.styles.js";

const MOUSE_HINT = "Drag to orbit, scroll to zoom, and drag with Shift to pan.";
const TOUCH_HINT = "Drag to orbit. Two fingers zoom and pan.";

export default function ViewerScreen() {
  const styles = useStyles();
  const scheme = useSelector(selectScheme);
  const { hasMouse } = useServices().device;
  const [isSharing, setSharing] = useState(false);

  if (!scheme) return null;

  return (
    <Screen>
      <ScreenBar title={scheme.name}>
        <IconButton label="Share" icon="share-outline" onPress={() => setSharing(true)} />
      </ScreenBar>
      <Viewfinder style={styles.inset}>
        <SchemeStage scheme={scheme} />
      </Viewfinder>
      <Hint id="orbit" text={hasMouse ? MOUSE_HINT : TOUCH_HINT} style={styles.inset} />
      <ShareSheet scheme={scheme} visible={isSharing} onClose={() => setSharing(false)} />
    </Screen>
  );
}
