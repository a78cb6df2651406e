import { useSelector } from "react-redux";

import { t } from "../../modules/text/index.js";
import Hint from "../components/Hint.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import ShareButton from "../components/share/ShareButton.jsx";
import SchemeStage from "../components/viewer/SchemeStage.jsx";
import useStyles from "../components/viewer/viewer.styles.js";
import Viewfinder from "../components/Viewfinder.jsx";
import { useServices } from "../context/ServicesContext.js";
import { selectScheme } from "../store/editorSlice.js";

export default function ViewerScreen() {
  const styles = useStyles();
  const scheme = useSelector(selectScheme);
  const { hasMouse } = useServices().device;

  if (!scheme) return null;

  return (
    <Screen>
      <ScreenBar title={scheme.name}>
        <ShareButton scheme={scheme} />
      </ScreenBar>
      <Viewfinder style={styles.inset}>
        <SchemeStage scheme={scheme} />
      </Viewfinder>
      <Hint
        id="orbit"
        text={t(hasMouse ? "viewer:bench.mouseHint" : "viewer:bench.touchHint")}
        style={styles.inset}
      />
    </Screen>
  );
}
