import { View } from "react-native";

import { STEP_LIMITS } from "../../../modules/steps/index.js";
import { variationOf } from "../../../modules/tasks/index.js";
import { formatFigure, say, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Chip from "../Chip.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import useStyles from "./tasks.styles.js";

// How many of each may be chosen. One more takes the place of the oldest.
const MOST = { movable: STEP_LIMITS.controls, hidden: Infinity, varied: 1 };

function describeValues({ values, unit }, units) {
  const [least, most] = [Math.min, Math.max].map((pick) =>
    formatFigure(pick(...values), unit, units),
  );
  return t("tasks:setting.varied.values", { count: values.length, least, most });
}

/** What may move, what is hidden and what varies. */
export default function TaskOptions({ plan, task, edits, onChange }) {
  const styles = useStyles();
  const units = useUnits();
  const names = Object.keys(MOST).filter((name) => plan.offers[name]?.length > 0);
  const variation = task && variationOf(task);
  const chosenOf = (name) => [{ movable: plan.movable, ...edits }[name] ?? []].flat();

  function toggle(name, id) {
    const chosen = chosenOf(name);
    const next = chosen.includes(id)
      ? chosen.filter((it) => it !== id)
      : [...chosen, id].slice(-MOST[name]);
    onChange({ [name]: name === "varied" ? (next[0] ?? null) : next });
  }

  if (names.length === 0) return null;
  return (
    <Section title={t("tasks:setting.options")}>
      {names.map((name) => (
        <Row
          key={name}
          title={t(`tasks:setting.${name}.title`)}
          detail={
            name === "varied" && variation
              ? describeValues(variation, units)
              : t(`tasks:setting.${name}.detail`)
          }
        >
          <View role="group" aria-label={t(`tasks:setting.${name}.title`)} style={styles.chips}>
            {plan.offers[name].map(({ id, label }) => (
              <Chip
                key={id}
                role="checkbox"
                ticks
                label={say(label)}
                selected={chosenOf(name).includes(id)}
                onPress={() => toggle(name, id)}
              />
            ))}
          </View>
        </Row>
      ))}
    </Section>
  );
}
