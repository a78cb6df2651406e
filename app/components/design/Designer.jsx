import { useMemo, useState } from "react";
import { View } from "react-native";

import { keyedBy } from "../../../modules/basics/index.js";
import {
  rowsOf,
  trainOf,
  USUALLY_HELD,
  USUALLY_VARIED,
} from "../../../modules/prescriptions/index.js";
import { t } from "../../../modules/text/index.js";
import { useComputed } from "../../hooks/compute/useComputed.js";
import { useImprovement } from "../../hooks/design/useImprovement.js";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout.js";
import { reachOf } from "../../utils/design/plots.js";
import HistoryButtons from "../editor/HistoryButtons.jsx";
import EmptyState from "../EmptyState.jsx";
import ScreenBar from "../ScreenBar.jsx";
import Segmented from "../Segmented.jsx";
import Conditions from "./Conditions.jsx";
import useStyles from "./design.styles.js";
import ImprovePanel from "./ImprovePanel.jsx";
import LensView from "./LensView.jsx";
import Prescription from "./Prescription.jsx";
import Report from "./Report.jsx";
import Spots from "./Spots.jsx";
import Unjudged from "./Unjudged.jsx";

const TABS = ["prescription", "report", "improve"];
const SPOTS_SIZES = { report: "full", improve: "plot" };
const USUAL_GOAL = { varied: USUALLY_VARIED, held: USUALLY_HELD, except: {} };

/** The open scheme's lens, over or beside its prescription, its report and Improve. */
export default function Designer({ scheme }) {
  const styles = useStyles();
  const { elements } = scheme;
  const [tab, setTab] = useState("report");
  const [conditions, setConditions] = useState({});
  const [goal, setGoal] = useState(USUAL_GOAL);
  const [pickedNm, setPickedNm] = useState();
  const [heldReachMm, setHeldReachMm] = useState();
  const { layout, room, onLayout } = useEditorLayout();
  const isAside = layout === "side" || layout === "flanked";
  const isRoomy = isAside && room === "tall";

  const train = useMemo(() => trainOf(elements), [elements]);
  const rows = useMemo(() => train && rowsOf(train, elements), [train, elements]);
  const improvement = useImprovement(elements);
  const { shown, isRunning } = improvement;
  const input = useMemo(() => ({ elements: shown, conditions }), [shown, conditions]);
  const { value: found, isFinal } = useComputed("judgeLens", input, { restMs: 0 });
  const judgement = found?.problem ? undefined : found;
  const shownNm = judgement?.wavelengthsNm.find((nm) => tab === "report" && nm === pickedNm);

  // While Improve runs the scale stays, so that the spots are seen to shrink.
  const spots = judgement && (
    <Spots
      judgement={judgement}
      wavelengthNm={shownNm}
      reachMm={isRunning ? heldReachMm : undefined}
      size={isRoomy ? "tall" : SPOTS_SIZES[tab]}
    />
  );
  function improve() {
    setHeldReachMm(reachOf(judgement));
    improvement.start({ conditions, goal });
  }
  function openTab(next) {
    if (next !== tab) improvement.stop();
    setTab(next);
  }

  function panel() {
    if (!rows) {
      return (
        <EmptyState
          icon="aperture-outline"
          title={t("design:noLens")}
          message={t("design:problems.noLens")}
        />
      );
    }
    if (tab === "prescription") return <Prescription {...{ elements, train, rows }} />;
    if (!judgement) return <Unjudged scheme={scheme} problem={found?.problem} />;
    const settings = (
      <Conditions
        {...{ conditions, judgement, isFinal }}
        disabled={isRunning}
        onChange={setConditions}
      />
    );
    if (tab === "report") {
      const colour = { shownNm, onPick: setPickedNm };
      return <Report {...{ scheme, judgement, colour, settings }} spots={!isRoomy && spots} />;
    }
    return (
      <ImprovePanel
        {...{ rows, judgement, goal, improvement, settings }}
        spots={!isRoomy && spots}
        onGoal={setGoal}
        onStart={improve}
      />
    );
  }

  return (
    <>
      <ScreenBar
        title={t("shell:titles.design")}
        pinned={<HistoryButtons disabled={isRunning} />}
      />
      <View style={[styles.fill, isAside && styles.sideBySide]} onLayout={onLayout}>
        <LensView
          {...{ scheme, found, isFinal, isAside }}
          elements={shown}
          isHidden={room === "cramped" && !isAside}
          spots={isRoomy && spots}
        />
        <View style={isAside ? styles.panelAside : styles.fill}>
          <Segmented
            label={t("design:tabs.name")}
            choices={keyedBy(TABS, (id) => t(`design:tabs.${id}`))}
            value={tab}
            onChange={openTab}
            style={styles.tabs}
          />
          {panel()}
        </View>
      </View>
    </>
  );
}
