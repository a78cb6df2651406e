import { useEffect, useMemo } from "react";
import { useSelector } from "react-redux";

import { likeliestSweep } from "../../../modules/results/index.js";
import { planSweep } from "../../../modules/sweep/index.js";
import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSetting } from "../../hooks/useSetting.js";
import { selectSelection } from "../../store/editorSlice.js";
import Button from "../Button.jsx";
import Guidance from "./Guidance.jsx";
import SweepForm from "./SweepForm.jsx";
import SweepProgress from "./SweepProgress.jsx";
import SweepResult from "./SweepResult.jsx";

export default function SweepTool({ scheme, meter, sweep }) {
  const { elements, annotations } = scheme;
  const [signConvention] = useSetting("signConvention");
  const { choices, setChoices, running, result, start, close } = sweep;
  const selection = useSelector(selectSelection);
  const plan = useMemo(() => {
    const likeliest = likeliestSweep({ elements, annotations }, selection);
    return planSweep(elements, { ...likeliest, ...choices, annotations });
  }, [elements, annotations, selection, choices]);
  const { compute } = useServices();
  useEffect(() => compute.prepare(), [compute]);

  if (result) return <SweepResult {...{ scheme, meter, result }} onClose={close} />;
  if (running) return <SweepProgress {...running} onCancel={close} />;
  const toTable = (
    <Button
      compact
      icon="chevron-back"
      label={t("measure:tools.table")}
      onPress={() => sweep.setShown(false)}
    />
  );
  if (!plan) {
    return (
      <Guidance
        title={t("measure:sweep.empty.title")}
        message={t("measure:sweep.empty.message")}
        actions={toTable}
      />
    );
  }
  function run() {
    setChoices((chosen) => ({ ...chosen, annotations, signConvention }));
    start(elements);
  }
  return <SweepForm {...{ elements, plan, setChoices }} back={toTable} onRun={run} />;
}
