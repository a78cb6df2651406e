import { memo } from "react";
import { View } from "react-native";

import { say, t } from "../../../modules/text/index.js";
import { useWaveClock } from "../../hooks/board/useWaveClock.js";
import { useSignal } from "../../hooks/useSignal.js";
import { Pill, PillButton } from "../board/Pill.jsx";
import Text from "../Text.jsx";
import useStyles from "./light.styles.js";

function WaveButtons({ phase, style }) {
  const { isPlaying, toggle, step } = useWaveClock(phase);
  return (
    <Pill style={style}>
      <PillButton
        label={t(isPlaying ? "light:waves.pause" : "light:waves.play")}
        icon={isPlaying ? "pause" : "play"}
        onPress={toggle}
      />
      <PillButton label={t("light:waves.step")} icon="play-skip-forward" repeats onPress={step} />
    </Pill>
  );
}

function Notes({ pictures, hint, style }) {
  const styles = useStyles();
  const words =
    useSignal(pictures, (picture) => picture?.notes.map((note) => say(note)).join("\n")) || hint;
  if (!words) return null;
  return (
    <View role="note" style={[styles.notes, style]}>
      <Text variant="caption" tone="muted" style={styles.note}>
        {words}
      </Text>
    </View>
  );
}

/** What lies over a board for its `light`. The buttons make way for the magnifier while it `isHeld`. */
export default memo(function LightControls({
  light,
  painted,
  isHeld,
  covered,
  hasDistances,
  hint,
}) {
  const styles = useStyles();
  const clear = { marginLeft: covered.left, marginRight: covered.right };
  const corner = covered.top ? styles.atFoot : styles.atTop;
  // A note keeps off the foot where a diagram has its distances.
  const top = covered.top ? { top: covered.top } : styles.besideButtons;
  return (
    <>
      {light === "waves" && (
        <WaveButtons
          phase={painted.phase}
          style={[styles.waveButtons, corner, clear, isHeld && styles.away]}
        />
      )}
      <Notes
        pictures={painted.pictures}
        hint={hint}
        style={hasDistances ? top : [styles.overScale, clear]}
      />
    </>
  );
});
