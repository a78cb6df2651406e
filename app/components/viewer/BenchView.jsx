import { useEffect, useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useNotation } from "../../hooks/useNotation.js";
import { useShareImage } from "../../hooks/share/useShareImage.js";
import { useLatest } from "../../hooks/useLatest.js";
import IconButton from "../IconButton.jsx";
import useStyles from "./viewer.styles.js";
import ViewerPage from "./ViewerPage.jsx";
import ViewWithTools from "./ViewWithTools.jsx";

// A request fails only when the page is closed or has failed, which `onUnavailable` hears of.
const reportedElsewhere = () => {};

/** A scheme on the 3D bench, with its buttons. `onUnavailable` gets an error that says why not. */
export default function BenchView({ scheme, onUnavailable }) {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const notation = useNotation();
  const shareImage = useShareImage();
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
    const name = t("share:image.benchName", { name: scheme.name });
    await shareImage(name, page.current.request("photograph", {}));
    setExporting(false);
  }

  const tools = (
    <>
      <IconButton
        label={t("viewer:tools.hideElements")}
        icon={hidden ? "eye-off-outline" : "eye-outline"}
        active={hidden}
        onPress={toggleElements}
      />
      <IconButton
        label={t("viewer:tools.exportImage")}
        icon="camera-outline"
        onPress={() => isExporting || exportImage()}
      />
      <IconButton
        label={t("viewer:tools.resetView")}
        icon="scan-outline"
        onPress={() => page.current.request("resetView").catch(reportedElsewhere)}
      />
    </>
  );

  return (
    <ViewWithTools tools={isDrawn && tools}>
      <ViewerPage ref={page} label={t("viewer:bench.name")} onFailure={onUnavailable} />
      {(!isDrawn || isExporting) && (
        <View style={[styles.cover, !isDrawn && styles.opaque]}>
          <ActivityIndicator
            aria-label={t(isDrawn ? "share:image.making" : "viewer:bench.loading")}
            color={colors.muted}
          />
        </View>
      )}
    </ViewWithTools>
  );
}
