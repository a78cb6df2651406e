import { useMemo, useState } from "react";

import { revealedTo, stageCountOf } from "../../../modules/reveal/index.js";
import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";

const WHOLE = Infinity;

function captionOf(stage, total) {
  if (stage === WHOLE) return t("present:light.whole");
  if (stage === 0) return t("present:light.hidden");
  return t("present:light.stage", { number: Math.min(stage, total), total });
}

/** How far a scheme's light is shown. `conceal` is for its Board. */
export function useReveal(scheme, rays) {
  const { announce } = useMessages();
  const [stage, setStage] = useState(WHOLE);
  const total = stageCountOf({ ...scheme, rays });
  const isWhole = stage === WHOLE;

  function goTo(wanted) {
    const next = wanted >= total ? WHOLE : Math.max(0, wanted);
    setStage(next);
    announce(captionOf(next, total));
  }

  return {
    isWhole,
    caption: captionOf(stage, total),
    conceal: useMemo(
      () => (stage === WHOLE ? undefined : (lit) => revealedTo(lit, stage)),
      [stage],
    ),
    toggle: () => goTo(isWhole ? 0 : WHOLE),
    back: () => goTo(Math.min(stage, total) - 1),
    forward: () => goTo(stage + 1),
  };
}
