import { useState } from "react";
import { View } from "react-native";

import { groupBy } from "../../../modules/basics/index.js";
import { KINDS } from "../../../modules/kinds/index.js";
import { freedomsOf } from "../../../modules/prescriptions/index.js";
import { formatNumber, phrase, t } from "../../../modules/text/index.js";
import Button from "../Button.jsx";
import Chip from "../Chip.jsx";
import NumberField from "../fields/NumberField.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import TickRow from "../TickRow.jsx";
import useStyles from "./design.styles.js";

const FOCAL_LENGTH = {
  ...KINDS.lens.fields.idealFocalMm,
  nullLabel: undefined,
  label: phrase("design:improve.focalLength"),
};

const Tick = (row) => <TickRow style={useStyles().tick} {...row} />;

/** One kind of Freedom, surface by surface. `except` has the numbers of those that stay. */
function Surfaces({ title, freedoms, except = [], disabled, onChange }) {
  const styles = useStyles();
  return (
    <View style={[styles.chips, styles.underTick]}>
      {freedoms.map(({ row: { number } }) => (
        <Chip
          key={number}
          role="checkbox"
          ticks
          label={formatNumber(number)}
          aria-label={t("design:improve.ofSurface", { kind: title, number })}
          selected={!except.includes(number)}
          disabled={disabled}
          onPress={() =>
            onChange(
              except.includes(number) ? except.filter((it) => it !== number) : [...except, number],
            )
          }
        />
      ))}
    </View>
  );
}

/** What may vary and what must hold: a Goal of modules/design. Only what this lens has is offered. */
export default function GoalForm({ rows, focalMm, goal, disabled, onChange }) {
  const styles = useStyles();
  const [isBySurface, setBySurface] = useState(Object.values(goal.except).flat().length > 0);
  const setterOf = (group, id) => (value) =>
    onChange({ ...goal, [group]: { ...goal[group], [id]: value } });
  const kinds = [...groupBy(freedomsOf(rows, goal.varied.focus), ({ kind }) => kind)];
  const hasChoice = ([kind, freedoms]) => goal.varied[kind] && freedoms.length > 1;
  const heldTick = (id) => ({
    title: t(`design:improve.held.${id}.title`),
    value: goal.held[id],
    disabled,
    onChange: setterOf("held", id),
  });
  return (
    <>
      <Section title={t("design:improve.mayVary")}>
        {kinds.map(([kind, freedoms]) => {
          const title = t(`design:improve.varied.${kind}`);
          return (
            <View key={kind}>
              <Tick
                {...{ title, disabled }}
                value={goal.varied[kind]}
                onChange={setterOf("varied", kind)}
              />
              {isBySurface && hasChoice([kind, freedoms]) && (
                <Surfaces
                  {...{ title, freedoms, disabled }}
                  except={goal.except[kind]}
                  onChange={setterOf("except", kind)}
                />
              )}
            </View>
          );
        })}
        {kinds.length === 0 && <Row title={t("design:improve.allLocked")} tone="muted" />}
        {!isBySurface && kinds.some(hasChoice) && (
          <Button
            compact
            kind="quiet"
            label={t("design:improve.bySurface")}
            onPress={() => setBySurface(true)}
          />
        )}
      </Section>
      <Section title={t("design:improve.mustHold")}>
        <View>
          <Tick {...heldTick("focalLength")} />
          {goal.held.focalLength && (
            <NumberField
              hideLabel
              field={FOCAL_LENGTH}
              value={goal.focalMm ?? focalMm}
              disabled={disabled}
              style={styles.underTick}
              onChange={(value) => onChange({ ...goal, focalMm: value })}
            />
          )}
        </View>
        {["length", "distortion"].map((id) => (
          <Tick key={id} {...heldTick(id)} detail={t(`design:improve.held.${id}.detail`)} />
        ))}
      </Section>
    </>
  );
}
