import { memo } from "react";
import { View } from "react-native";

import { OVERLAY_FIELDS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useWaveClock } from "../../hooks/board/useWaveClock.js";
import { useSignal } from "../../hooks/useSignal.js";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./light.styles.js";

const FIELD = OVERLAY_FIELDS.light;

/** Buttons of full size on a slim pill, which hides little of the board. */
function Pill({ children, ...group }) {
  const styles = useStyles();
  return (
    <View style={styles.pill} {...group}>
      <View style={styles.plate} />
      {children}
    </View>
  );
}

function LightSwitch({ value, onChange }) {
  const styles = useStyles();
  return (
    <Pill role="radiogroup" aria-label={say(FIELD.label)}>
      {Object.entries(FIELD.choices).map(([choice, label]) => (
        <Touchable
          key={choice}
          role="radio"
          aria-checked={choice === value}
          ticks
          style={styles.choice}
          onPress={() => choice !== value && onChange(choice)}
        >
          <Text
            variant="caption"
            tone={choice === value ? "text" : "muted"}
            style={[styles.name, choice === value && styles.chosen]}
          >
            {say(label)}
          </Text>
        </Touchable>
      ))}
    </Pill>
  );
}

function WaveButtons({ phase }) {
  const styles = useStyles();
  const { isPlaying, toggle, step } = useWaveClock(phase);
  return (
    <Pill>
      <Touchable
        aria-label={t(isPlaying ? "light:waves.pause" : "light:waves.play")}
        style={styles.choice}
        onPress={toggle}
      >
        <Icon name={isPlaying ? "pause" : "play"} small />
      </Touchable>
      <Touchable
        aria-label={t("light:waves.step")}
        repeats
        ticks
        style={styles.choice}
        onPress={step}
      >
        <Icon name="play-skip-forward" small />
      </Touchable>
    </Pill>
  );
}

function Notes({ pictures }) {
  const styles = useStyles();
  const words = useSignal(pictures, (picture) =>
    picture?.notes.map((note) => say(note)).join("\n"),
  );
  if (!words) return null;
  return (
    <View role="note" style={styles.notes}>
      <Text variant="caption" tone="muted" style={styles.note}>
        {words}
      </Text>
    </View>
  );
}

/** What lies over a board for its `light`. The buttons make way for the magnifier while it `isHeld`. */
export default memo(function LightControls({ light, painted, isHeld, onChange }) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.corner, isHeld && styles.away]}>
        {onChange && <LightSwitch value={light} onChange={onChange} />}
        {light === "waves" && <WaveButtons phase={painted.phase} />}
      </View>
      <Notes pictures={painted.pictures} />
    </>
  );
});
