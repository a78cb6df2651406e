import { useState } from "react";
import { View } from "react-native";

import { clamp } from "../../../modules/basics/index.js";
import {
  isEye,
  isObject,
  isScreen,
  isSource,
  takesReadings,
} from "../../../modules/kinds/index.js";
import { PRESETS } from "../../../modules/studio/index.js";
import { t } from "../../../modules/text/index.js";
import IconButton from "../IconButton.jsx";
import PictureInset from "../picture/PictureInset.jsx";
import useStyles from "./editor.styles.js";
import FocusRuler from "./FocusRuler.jsx";

const INSET = { ofBoard: 0.3, least: 84, most: 240 };

const isAboutImages = (elements) =>
  elements.some(isEye) || (elements.some(isObject) && elements.some(isScreen));

const presetOf = (id) =>
  Object.values(PRESETS)
    .flat()
    .find((preset) => preset.id === id);

/** Picture's inset, or the button that brings it. It comes by itself with an eye, or an Object and a screen. */
export default function PictureCorner({ scheme: { elements, name }, moving, boardSide, commands }) {
  const styles = useStyles();
  const [isWanted, setWanted] = useState(null);
  if (elements.length === 0) return null;
  if (!(isWanted ?? isAboutImages(elements))) {
    return (
      <IconButton
        filled
        icon="image-outline"
        label={t("picture:show")}
        onPress={() => setWanted(true)}
      />
    );
  }
  // It keeps to the end of the bench where the light starts, as the other is the one to watch.
  const isLeft = elements.find(takesReadings)?.x > elements.find(isSource)?.x;
  return (
    <View style={isLeft ? styles.leftInset : styles.rightInset}>
      <PictureInset
        {...{ elements, moving, name, isLeft }}
        size={Math.round(clamp(INSET.ofBoard * boardSide, INSET.least, INSET.most))}
        onAdd={(id) => commands.add(presetOf(id).element)}
        controlOf={(target) => <FocusRuler target={target} commands={commands} />}
        onHide={() => setWanted(false)}
      />
    </View>
  );
}
