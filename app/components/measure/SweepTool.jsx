import { useEffect, useMemo } from "react";

import { planSweep } from "../../../modules/sweep/index.js";
import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useFirstSweep } from "../../hooks/measure/useFirstSweep.js";
import { useSetting } from "../../hooks/useSetting.js";
import Button from "../Button.jsx";
import Guidance from "./Guidance.jsx";
import SweepForm from "./SweepForm.jsx";
import SweepProgress from "./SweepProgress.jsx";
import SweepResult from "./SweepResult.jsx";

export default function SweepTool({ scheme, meter, sweep }) {
  const { elements, annotations } = scheme;
  const [signConvention] = useSetting("signConvention");
  const { choices, setChoices, running, result, start, close } = sweep;
  const { offer, isTrying, hasNoLaw } = useFirstSweep(elements, !choices.elementId);
  const plan = useMemo(
    () => planSweep(elements, { ...offer, ...choices, annotations }),
    [elements, annotations, offer, choices],
  );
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
  return (
    <SweepForm {...{ elements, plan, setChoices, isTrying, hasNoLaw }} back={toTable} onRun={run} />
  );
}
