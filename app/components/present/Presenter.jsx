import { useFocusEffect, useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { keyedBy } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import { useShownMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { ThemeContext } from "../../context/ThemeContext.jsx";
import { PenContext, usePen } from "../../hooks/present/usePen.js";
import { useRoomThemes } from "../../hooks/present/useRoomThemes.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useShortcuts } from "../../hooks/useShortcuts.js";
import Dialog from "../Dialog.jsx";
import Screen from "../Screen.jsx";
import QrCode from "../share/QrCode.jsx";
import Sheet from "../Sheet.jsx";
import useStyles from "./present.styles.js";
import Rail, { PenButtons, RailButton } from "./Rail.jsx";

// Clickers differ in the pair of keys that they send. Their Start button sends F5, which would reload.
const KEYS = {
  forward: ["PageDown", "ArrowRight", "ArrowDown", " "],
  back: ["PageUp", "ArrowLeft", "ArrowUp"],
  fullScreen: ["f", "F5", "shift+F5"],
};

const bound = (keys, action) => keyedBy(keys, () => action);

/**
 * Fills the screen with its children, enlarged for a room, beside a slim rail of controls.
 *   back, forward          `{label, onPress, repeats}` for a clicker's two buttons
 *   getLink(links)         what the QR code holds; without it there is none
 *   mainTools, viewTools   more RailButtons
 *   hasProse               its children have paragraphs, which are enlarged less
 *   slide                  the pen's strokes are erased when it changes
 */
export default function Presenter({ title, back, forward, getLink, hasProse, slide, ...parts }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { display, links } = useServices();
  const { width, height } = useWindowDimensions();
  const { question } = useShownMessages(useIsFocused());
  const [ground, setGround] = useSetting("ground");
  const themes = useRoomThemes(ground, hasProse);
  const pen = usePen(slide);
  const [link, setLink] = useState(null);
  useFocusEffect(useCallback(() => display.takeOver(), [display]));

  const stop = () => navigation.goBack();
  const showLink = getLink && (() => setLink(getLink(links)));
  const toggleGround = () => setGround(ground === "white" ? "black" : "white");
  useShortcuts({
    ...bound(KEYS.forward, forward.onPress),
    ...bound(KEYS.back, back.onPress),
    ...bound(KEYS.fullScreen, display.toggleFullScreen),
    w: toggleGround,
    q: showLink,
    p: pen.toggle,
    e: pen.erase,
    "mod+z": pen.isInHand && pen.undo,
    Escape: pen.isInHand ? pen.toggle : stop,
  });

  const mainTools = (
    <>
      {parts.mainTools}
      <RailButton icon="chevron-back" {...back} />
      <RailButton icon="chevron-forward" {...forward} />
      <PenButtons pen={pen} />
    </>
  );
  const viewTools = (
    <>
      <RailButton label={t("present:tools.stop")} icon="close" onPress={stop} />
      {showLink && (
        <RailButton label={t("present:tools.qrCode")} icon="qr-code-outline" onPress={showLink} />
      )}
      <RailButton
        label={t("present:tools.ground")}
        icon="contrast-outline"
        active={ground === "white"}
        onPress={toggleGround}
      />
      {parts.viewTools}
      {display.toggleFullScreen && (
        <RailButton
          label={t("present:tools.fullScreen")}
          icon="expand-outline"
          onPress={display.toggleFullScreen}
        />
      )}
    </>
  );

  return (
    <ThemeContext value={themes.near}>
      <Screen>
        <View style={[styles.fill, width > height && styles.row]}>
          <View role="region" aria-label={title} style={styles.fill}>
            <ThemeContext value={themes.far}>
              <PenContext value={pen}>{parts.children}</PenContext>
            </ThemeContext>
            <View style={styles.hint}>{parts.hint}</View>
          </View>
          <Rail isUpright={width > height} {...{ mainTools, viewTools }} />
        </View>
      </Screen>
      <Sheet fills title={title} visible={link !== null} onClose={() => setLink(null)}>
        <QrCode link={link} />
      </Sheet>
      {question && <Dialog {...question} />}
    </ThemeContext>
  );
}
