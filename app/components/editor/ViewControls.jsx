import { memo, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { suitedStretch } from "../../../modules/drawing/index.js";
import { OVERLAY_FIELDS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { overlaysChanged } from "../../store/editorSlice.js";
import { nextLightButton } from "../../utils/board/nextLightButton.js";
import { Pill, PillButton } from "../board/Pill.jsx";
import useStyles from "./editor.styles.js";

const LIGHT = OVERLAY_FIELDS.light;
// What Rays, Glow and Waves take side by side.
const CHOICES_IN_TABS = 2.55;

function LightPill({ light, isNarrow, onChange }) {
  if (isNarrow)
    return (
      <Pill>
        <PillButton {...nextLightButton(light, onChange)} />
      </Pill>
    );
  return (
    <Pill role="radiogroup" aria-label={say(LIGHT.label)}>
      {Object.entries(LIGHT.choices).map(([choice, label]) => (
        <PillButton
          key={choice}
          role="radio"
          aria-checked={choice === light}
          label={say(label)}
          isOn={choice === light}
          onPress={() => choice === light || onChange(choice)}
        />
      ))}
    </Pill>
  );
}

/** The ways to see the scheme, in one row along the top of the board. */
export default memo(function ViewControls({ scheme, stretch, picture, overlaysPanel, isAway }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { sizes, widths } = useTheme();
  const [width, setWidth] = useState(Infinity);
  const isStretched = stretch > 1;
  const otherStretch = isStretched ? 1 : suitedStretch(scheme.elements);
  const offersStretch = isStretched || otherStretch > 1;
  return (
    <View
      style={[styles.viewControls, isAway && styles.away]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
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
        {offersStretch && (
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
      <LightPill
        light={scheme.overlays.light}
        isNarrow={width < CHOICES_IN_TABS * widths.tab + sizes.touch * (offersStretch ? 3 : 2)}
        onChange={(light) => dispatch(overlaysChanged({ light }))}
      />
    </View>
  );
});
