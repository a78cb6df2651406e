import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import useStyles from "./course.styles.js";

/** A bar for each step: which are `done`, which of those are `right`, and the `index` of the one in hand. */
export default function StepMeter({ index, done, right = done }) {
  const styles = useStyles();
  const place = { number: Math.min(index + 1, done.length), total: done.length };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("course:lesson.place", place)}
      aria-valuemin={0}
      aria-valuemax={done.length}
      aria-valuenow={index}
      style={styles.meter}
    >
      {done.map((isDone, i) => (
        <View
          key={i}
          style={[
            styles.bar,
            isDone && (right[i] ? styles.rightBar : styles.doneBar),
            i === index && styles.currentBar,
          ]}
        />
      ))}
    </View>
  );
}
