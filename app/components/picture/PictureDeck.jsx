import { ActivityIndicator, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { pngFile } from "../../../modules/viewer/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useJob } from "../../hooks/compute/useJob.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import DockTool from "../editor/DockTool.jsx";
import Icon from "../Icon.jsx";
import Touchable from "../Touchable.jsx";
import { FIRST_LOUPE } from "./Loupe.jsx";
import useStyles from "./picture.styles.js";

function Shutter({ taker, name }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { start, isRunning } = useJob("picture");
  const shareFile = useShareFile();

  async function save() {
    const { pixels } = await start(taker.exportInput());
    if (pixels) shareFile(pngFile(t("picture:file.name", { name }), pixels.uri));
  }
  return (
    <Touchable
      aria-label={t("picture:tools.export")}
      aria-busy={isRunning}
      ticks
      style={styles.shutter}
      onPress={() => isRunning || save()}
    >
      {isRunning ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon name="download-outline" tone="accent" />
      )}
    </Touchable>
  );
}

/** The shutter, which exports the picture, between the tools. */
export default function PictureDeck({ taker, settings, picture, name }) {
  const styles = useStyles();
  const { notify } = useMessages();
  const { loupe, before, isHeld, isTurned } = settings;

  function compare() {
    taker.change({ before: before ? null : picture, loupe: null, isHeld: true });
    if (!before) notify(t("picture:compare.kept"));
  }
  return (
    <View role="toolbar" aria-label={t("picture:tools.label")} style={styles.deck}>
      <DockTool
        caption={t("picture:tools.loupe")}
        icon="search"
        on={loupe !== null}
        onPress={() => taker.change({ loupe: loupe ? null : FIRST_LOUPE })}
      />
      <DockTool
        caption={t("picture:tools.hold")}
        label={t("picture:tools.holdLabel")}
        icon="lock-closed"
        on={isHeld}
        onPress={() => taker.change({ isHeld: !isHeld })}
      />
      <Shutter taker={taker} name={name} />
      <DockTool
        caption={t("picture:tools.compare")}
        icon="contrast"
        on={before !== null}
        onPress={compare}
      />
      <DockTool
        caption={t("picture:tools.turn")}
        label={t("picture:tools.turnLabel")}
        icon="sync-circle"
        on={isTurned}
        onPress={() => taker.change({ isTurned: !isTurned })}
      />
    </View>
  );
}
