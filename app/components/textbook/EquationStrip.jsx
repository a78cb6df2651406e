import { memo, useMemo, useState } from "react";
import { View } from "react-native";

import { memoized } from "../../../modules/basics/index.js";
import { say, t } from "../../../modules/text/index.js";
import { summaryText, workingsOf } from "../../../modules/textbook/index.js";
import { isCostly } from "../../hooks/board/useTrace.js";
import { useAnnounceAtRest } from "../../hooks/useAnnounceAtRest.js";
import { useLaterIf } from "../../hooks/useLaterIf.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useSignal } from "../../hooks/useSignal.js";
import { useUnits } from "../../hooks/useUnits.js";
import { MOTION } from "../../theme.js";
import { deriveSignal, NO_SIGNAL, pacedSignal } from "../../utils/signals.js";
import Icon from "../Icon.jsx";
import IconButton from "../IconButton.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./textbook.styles.js";
import { useStripHeights } from "./useStripHeights.js";
import WorkingSheet from "./WorkingSheet.jsx";
import WorkingSummary from "./WorkingSummary.jsx";

/** The one that was turned to, else the selected element's, else the whole instrument's. */
const workingFor = (workings, { turnedId, selectedId }) =>
  workings.find(({ id }) => id === turnedId) ??
  workings.find(({ elementId }) => elementId === selectedId) ??
  workings.find(({ elementId }) => elementId === null) ??
  workings[0];

function Invitation() {
  const styles = useStyles();
  return (
    <Text variant="detail" tone="muted" numberOfLines={2} style={styles.invitation}>
      {t("textbook:strip.empty")}
    </Text>
  );
}

const idsOf = (workings) => workings.map(({ id }) => id).join();

/**
 * The `workings` of a trace, and a signal of the `latest`, which follows what is `shown` where that is
 * quick to work out. A drag renders only when a Working comes or goes.
 */
function useWorkings(rays, shown, showsNormals) {
  const [signConvention] = useSetting("signConvention");
  const [traced, latest] = useMemo(() => {
    const workingsIn = memoized((light) => workingsOf(light, { signConvention, showsNormals }));
    const own = rays ? workingsIn(rays) : [];
    const isFollowed = rays && !isCostly(rays.elements);
    const followed = isFollowed ? pacedSignal(shown, MOTION.liveNumbersMs) : NO_SIGNAL;
    return [own, deriveSignal(followed, (lit) => (lit?.rays ? workingsIn(lit.rays) : own))];
  }, [rays, shown, signConvention, showsNormals]);
  const hasSame = useSignal(latest, idsOf) === idsOf(traced);
  return { workings: hasSame ? traced : latest.get(), latest };
}

function Pager({ workings, working, onTurn }) {
  const styles = useStyles();
  const place = { number: workings.indexOf(working) + 1, total: workings.length };
  const title = say(working.title);
  return (
    <Touchable
      aria-label={t("textbook:strip.next", { title, ...place })}
      style={styles.pager}
      repeats
      ticks
      onPress={() => onTurn(workings[place.number % place.total].id)}
    >
      <Text variant="caption" numberOfLines={1}>
        {title}
      </Text>
      <View style={styles.page}>
        <Text variant="caption" tone="muted" numeric>
          {t("textbook:strip.page", place)}
        </Text>
        <Icon name="chevron-forward" tone="muted" small />
      </View>
    </Touchable>
  );
}

/**
 * The live equation of a trace, which opens its whole working. `shown` is a signal of what a Board
 * reports to `onShown`, so that the numbers follow a drag.
 */
export default memo(function EquationStrip({
  rays: traced,
  shown,
  showsNormals,
  selectedId,
  solver,
  onHide,
}) {
  const styles = useStyles();
  const rays = useLaterIf(isCostly(traced.elements), traced);
  const heights = useStripHeights();
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const [turned, setTurned] = useState({});
  const { workings, latest } = useWorkings(rays, shown, showsNormals);
  const turnedId = turned.selectedId === selectedId ? turned.turnedId : undefined;
  const live = useMemo(
    () => deriveSignal(latest, (all) => workingFor(all, { turnedId, selectedId })),
    [latest, turnedId, selectedId],
  );
  const working = workingFor(workings, { turnedId, selectedId });
  const reading = working && {
    label: t("textbook:strip.open"),
    value: summaryText(working, units),
  };
  useAnnounceAtRest(working ? [{ ...reading, label: say(working.title) }] : []);

  return (
    <View
      role="group"
      aria-label={t("textbook:strip.name")}
      style={[styles.strip, heights.strip, !working && styles.empty]}
    >
      {working ? (
        <Touchable
          aria-label={t("common:labelled", reading)}
          style={styles.summary}
          onPress={() => setOpen(true)}
        >
          <WorkingSummary
            working={working}
            live={live}
            isTypable={Boolean(solver && working.basis)}
          />
        </Touchable>
      ) : (
        <>
          <Invitation />
          {onHide && (
            <IconButton
              label={t("textbook:strip.hide")}
              icon="close"
              tone="muted"
              onPress={onHide}
            />
          )}
        </>
      )}
      {workings.length > 1 && (
        <Pager
          {...{ workings, working }}
          onTurn={(id) => setTurned({ turnedId: id, selectedId })}
        />
      )}
      {isOpen && <WorkingSheet {...{ workings, solver, onHide }} onClose={() => setOpen(false)} />}
    </View>
  );
});
