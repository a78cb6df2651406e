import { memo } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { suitedStretch } from "../../../modules/drawing/index.js";
import { OVERLAY_FIELDS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { overlaysChanged } from "../../store/editorSlice.js";
import { Pill, PillButton } from "../board/Pill.jsx";
import useStyles from "./editor.styles.js";

const LIGHT = OVERLAY_FIELDS.light;

/** The ways to see the scheme, in one row along the top of the board. */
export default memo(function ViewControls({ scheme, stretch, picture, overlaysPanel, isAway }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const isStretched = stretch > 1;
  const otherStretch = isStretched ? 1 : suitedStretch(scheme.elements);
  return (
    <View style={[styles.viewControls, isAway && styles.away]}>
      <Pill>
        <PillButton
          label={t("measure:overlays.title")}
          icon="layers-outline"
          aria-expanded={overlaysPanel.isOpen}
          isOn={overlaysPanel.isOpen}
          onPress={overlaysPanel.toggle}
        />
        <PillButton
          label={t(picture.isShown ? "picture:hide" : "picture:show")}
          icon="image-outline"
          isOn={picture.isShown}
          onPress={picture.toggle}
        />
        {(isStretched || otherStretch > 1) && (
          <PillButton
            role="switch"
            aria-checked={isStretched}
            label={t("board:stretch.offer")}
            icon="chevron-expand-outline"
            isOn={isStretched}
            onPress={() => dispatch(overlaysChanged({ stretch: otherStretch }))}
          />
        )}
      </Pill>
      <Pill role="radiogroup" aria-label={say(LIGHT.label)}>
        {Object.entries(LIGHT.choices).map(([light, label]) => {
          const isOn = light === scheme.overlays.light;
          return (
            <PillButton
              key={light}
              role="radio"
              aria-checked={isOn}
              label={say(label)}
              isOn={isOn}
              onPress={() => isOn || dispatch(overlaysChanged({ light }))}
            />
          );
        })}
      </Pill>
    </View>
  );
});
