import { useMemo, useState } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { groupBy } from "../../../modules/basics/index.js";
import { variationOf } from "../../../modules/tasks/index.js";
import { formatFigure, t } from "../../../modules/text/index.js";
import { useComputed } from "../../hooks/compute/useComputed.js";
import { useUnits } from "../../hooks/useUnits.js";
import { openQuestions } from "../../utils/tasks/openQuestions.js";
import Shapes from "../board/Shapes.jsx";
import Chip from "../Chip.jsx";
import Text from "../Text.jsx";
import useStyles from "./tasks.styles.js";

const NOBODY = [];

function Drawings({ task, index, variant, pupils = NOBODY }) {
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const question = useMemo(
    () => openQuestions(task, variant).questions[index],
    [task, variant, index],
  );
  const wanted = useMemo(
    () => size?.width && { question, marks: pupils.map(({ marks }) => marks[index]), ...size },
    [question, pupils, index, size],
  );
  const { value: shapes } = useComputed("classPicture", wanted, { restMs: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label={t("tasks:class.picture", { count: pupils.length })}
      style={styles.picture}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {shapes && (
        <Svg {...size}>
          <Shapes shapes={shapes} />
        </Svg>
      )}
    </View>
  );
}

/** Everyone's lines for one question. Pupils who got other numbers drew on another board. */
export default function ClassPicture({ task, index, rows }) {
  const styles = useStyles();
  const units = useUnits();
  const [picked, setPicked] = useState(null);
  const variation = variationOf(task);
  const groups = useMemo(
    () =>
      groupBy(
        rows.filter(({ marks }) => marks[index]?.answer),
        (row) => row.variant,
      ),
    [rows, index],
  );
  const variants = [...groups.keys()].sort((a, b) => variation.values[a] - variation.values[b]);
  const variant = groups.has(picked) ? picked : (variants[0] ?? 0);
  return (
    <>
      <Drawings {...{ task, index, variant }} pupils={groups.get(variant)} />
      <View style={styles.padded}>
        <Text variant="caption" tone="muted">
          {t("tasks:class.legend")}
        </Text>
        {variation && <Text variant="control">{variation.label}</Text>}
        {variation && (
          <View role="radiogroup" aria-label={variation.label} style={styles.chips}>
            {variants.map((it) => (
              <Chip
                key={it}
                label={t("tasks:class.variant", {
                  value: formatFigure(variation.values[it], variation.unit, units),
                  count: groups.get(it).length,
                })}
                selected={it === variant}
                onPress={() => setPicked(it)}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}
