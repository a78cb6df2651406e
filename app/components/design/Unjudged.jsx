import { catchesLight, isEye } from "../../../modules/kinds/index.js";
import { t } from "../../../modules/text/index.js";
import BestFocusButton from "../measure/BestFocusButton.jsx";
import Guidance, { Measuring } from "../measure/Guidance.jsx";

/** Why there are no spots yet, and what would bring them. */
export default function Unjudged({ scheme, problem }) {
  if (!problem) return <Measuring />;
  const target = scheme.elements.find((it) => catchesLight(it) && !isEye(it));
  return (
    <Guidance
      title={t("design:noImage")}
      message={t(`design:problems.${problem}`)}
      actions={problem === "noScreen" && <BestFocusButton scheme={scheme} target={target} />}
    />
  );
}
