import { memo, useCallback, useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useInspected } from "../../hooks/editor/useInspected.js";
import { useIsCostly } from "../../hooks/editor/useIsCostly.js";
import { useRefusal } from "../../hooks/fields/useRefusal.js";
import { selectChosenItems } from "../../store/editorCommands.js";
import { selectSelection } from "../../store/editorSlice.js";
import LaterIf from "../LaterIf.jsx";
import AnnotationInspector from "./AnnotationInspector.jsx";
import useStyles from "./inspector.styles.js";
import InspectorHeader from "./InspectorHeader.jsx";
import Overview from "./Overview.jsx";
import ParameterDeck from "./ParameterDeck.jsx";
import ParameterList from "./ParameterList.jsx";

/**
 * The selection's essential parameters, and the others under More. In the `form` "deck" or "side"
 * it has the control of one at a time, and in the form "list" those of all. They follow the
 * signal `dragged`, from useDraggedScheme.
 */
export default memo(function Inspector({ form, stacksHeader, room, mode, commands, dragged }) {
  const styles = useStyles();
  const ids = useSelector(selectSelection);
  const { items, subject, essentials, others, values, liveOf } = useInspected(ids, dragged);
  // Placing and tracing a new element in a crowd leave no time to mount its controls as well.
  const isCrowded = useIsCostly();
  const [pickedByKind, setPickedByKind] = useState({});
  const [showsMore, setShowsMore] = useState(false);
  const [refusal, refuse] = useRefusal(useSelector(selectChosenItems));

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

  const isDeck = form !== "list";
  if (ids.length === 0) {
    return <Overview isDeck={isDeck} multiSelect={mode === "select"} commands={commands} />;
  }

  const extras = showsMore ? others : [];
  const active =
    [...essentials, ...extras].find(({ id }) => id === pickedByKind[kind]) ?? essentials[0];
  const moreButton = others.length > 0 && {
    "aria-expanded": showsMore,
    onPress: () => setShowsMore(!showsMore),
  };
  const annotation = ids.length === 1 && items.annotations[0];
  const Parameters = isDeck ? ParameterDeck : ParameterList;

  return (
    <View role="region" aria-label={t("editor:inspector.title")} style={styles[form]}>
      {room !== "cramped" && (
        <LaterIf isSlow={isCrowded}>
          <InspectorHeader form={form} isStacked={stacksHeader} commands={commands} />
        </LaterIf>
      )}
      {annotation && <AnnotationInspector annotation={annotation} />}
      {active && !annotation && (
        <LaterIf key={ids.join()} isSlow={isCrowded}>
          <Parameters
            essentials={essentials}
            extras={extras}
            moreButton={moreButton}
            active={active}
            isCramped={room === "cramped"}
            rows={form === "deck" && room === "short" ? 1 : 2}
            controlOf={(parameter) => ({
              parameter,
              value: values.get(parameter.id),
              liveOf,
              problem: refusal?.parameter === parameter ? refusal.reason : undefined,
              disabled: subject.locked,
              onPick: pick,
              onChange: change,
              onProblem: report,
              scrubGesture: commands.scrubGesture,
            })}
          />
        </LaterIf>
      )}
    </View>
  );
});
