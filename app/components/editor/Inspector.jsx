import { memo, useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { groupParametersOf, parametersOf } from "../../../modules/studio/index.js";
import { useRefusal } from "../../hooks/fields/useRefusal.js";
import { selectChosenItems, subjectOf } from "../../store/editorCommands.js";
import { selectSelection } from "../../store/editorSlice.js";
import AnnotationInspector from "./AnnotationInspector.jsx";
import useStyles from "./Inspector.styles.js";
import InspectorHeader from "./InspectorHeader.jsx";
import Overview from "./Overview.jsx";
import ParameterDeck from "./ParameterDeck.jsx";
import ParameterList from "./ParameterList.jsx";

// The inspector opens on the first of these that the selection has.
const LEADING = ["focalLength", "axis", "tint", "opticAxis", "slitWidth", "colour", "angle", "x"];

/** The selection's parameters: one at a time in the deck, and all at once in a side panel. */
export default memo(function Inspector({ layout, room, multiSelect, commands }) {
  const styles = useStyles();
  const items = useSelector(selectChosenItems);
  const ids = useSelector(selectSelection);
  const [pickedByKind, setPickedByKind] = useState({});
  const [refusal, refuse] = useRefusal(items);

  const subject = useMemo(() => subjectOf(items, ids), [items, ids]);
  const kind = subject.kind ?? "group";
  const pick = useCallback(
    ({ id }) => setPickedByKind((picked) => ({ ...picked, [kind]: id })),
    [kind],
  );
  const report = useCallback(
    (parameter, reason) => refuse(reason && { parameter, reason }),
    [refuse],
  );
  const change = useCallback((...edit) => commands.change(ids, ...edit), [commands, ids]);

  const isDeck = layout === "deck" || layout === "side";
  if (ids.length === 0)
    return <Overview isDeck={isDeck} multiSelect={multiSelect} commands={commands} />;

  const parameters = subject.kind ? parametersOf(subject) : groupParametersOf(subject);
  const active = [pickedByKind[kind], ...LEADING]
    .map((id) => parameters.find((parameter) => parameter.id === id))
    .find(Boolean);
  const annotation = ids.length === 1 && items.annotations[0];
  const Parameters = isDeck ? ParameterDeck : ParameterList;

  return (
    <View role="region" aria-label="Inspector" style={isDeck ? styles[layout] : styles.panel}>
      {room !== "cramped" && <InspectorHeader isDeck={isDeck} commands={commands} />}
      {annotation && <AnnotationInspector annotation={annotation} />}
      {active && !annotation && (
        <Parameters
          key={ids.join()}
          parameters={parameters}
          active={active}
          isCramped={room === "cramped"}
          rows={layout === "deck" && room === "short" ? 1 : 2}
          controlOf={(parameter) => ({
            parameter,
            value: parameter.get(subject),
            problem: refusal?.parameter === parameter ? refusal.reason : undefined,
            disabled: subject.locked,
            onPick: pick,
            onChange: change,
            scrubGesture: commands.scrubGesture,
            onProblem: report,
          })}
        />
      )}
    </View>
  );
});
