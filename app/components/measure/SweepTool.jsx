import { useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { planSweep } from "../../../modules/sweep/index.js";
import { selectSelection } from "../../store/editorSlice.js";
import Guidance from "./Guidance.jsx";
import SweepForm from "./SweepForm.jsx";
import SweepProgress from "./SweepProgress.jsx";
import SweepResult from "./SweepResult.jsx";

export default function SweepTool({ scheme, rays, settled, sweep }) {
  const { elements } = scheme;
  const { choices, setChoices, result, setResult } = sweep;
  const [isRunning, setRunning] = useState(false);
  const [elementId] = useSelector(selectSelection);
  const plan = useMemo(
    () => planSweep(elements, { elementId, ...choices }),
    [elements, elementId, choices],
  );

  if (result) {
    return <SweepResult {...{ scheme, rays, settled, result }} onClose={() => setResult(null)} />;
  }
  if (!plan) {
    return (
      <Guidance
        title="Nothing to sweep yet"
        message="Add a source and something for its light to meet. Then vary any number and plot a reading."
      />
    );
  }
  if (isRunning) {
    const stop = (outcome) => {
      setRunning(false);
      setResult(outcome);
    };
    return <SweepProgress elements={elements} choices={choices} onStop={stop} />;
  }
  return <SweepForm {...{ elements, plan, setChoices }} onRun={() => setRunning(true)} />;
}
