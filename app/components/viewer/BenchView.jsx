import { useEffect, useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { pngFile } from "../../../modules/viewer/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useLatest } from "../../hooks/useLatest.js";
import { useNotation } from "../../hooks/share/useNotation.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import IconButton from "../IconButton.jsx";
import useStyles from "./BenchView.styles.js";
import ViewerPage from "./ViewerPage.jsx";

// A request fails only when the whole page has, and `onUnavailable` hears of that.
const reportedElsewhere = () => {};

/** A scheme on the 3D bench, with its buttons. `onUnavailable` gets an error that says why not. */
export default function BenchView({ scheme, onUnavailable }) {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const notation = useNotation();
  const shareFile = useShareFile();
  const page = useRef(null);
  const [isDrawn, setDrawn] = useState(false);
  const [isExporting, setExporting] = useState(false);
  const [hidden, setHidden] = useState(false);
  const getHidden = useLatest(hidden);

  useEffect(() => {
    page.current
      .request("show", { scheme, textScale, notation, elementsHidden: getHidden() })
      .then(() => setDrawn(true), reportedElsewhere);
  }, [scheme, textScale, notation, getHidden]);

  function toggleElements() {
    setHidden(!hidden);
    page.current.request("hideElements", { hidden: !hidden }).catch(reportedElsewhere);
  }

  async function exportImage() {
    setExporting(true);
    await page.current
      .request("photograph", {})
      .then((png) => shareFile(pngFile(`${scheme.name} 3D`, png)), reportedElsewhere);
    setExporting(false);
  }

  return (
    <View style={styles.bench}>
      <ViewerPage ref={page} label="3D view" onFailure={onUnavailable} />
      {(!isDrawn || isExporting) && (
        <View style={[styles.cover, !isDrawn && styles.opaque]}>
          <ActivityIndicator
            aria-label={isDrawn ? "Making the image" : "Setting up the 3D view"}
            color={colors.muted}
          />
        </View>
      )}
      {isDrawn && (
        <View style={styles.tools}>
          <IconButton
            filled
            label="Hide elements"
            icon={hidden ? "eye-off-outline" : "eye-outline"}
            active={hidden}
            onPress={toggleElements}
          />
          <IconButton
            filled
            label="Reset view"
            icon="scan-outline"
            onPress={() => page.current.request("resetView").catch(reportedElsewhere)}
          />
          <IconButton
            filled
            label="Export image"
            icon="camera-outline"
            onPress={() => isExporting || exportImage()}
          />
        </View>
      )}
    </View>
  );
}
