import { useSelector } from "react-redux";

import { elementName } from "../../../modules/kinds/index.js";
import { likeliestSetting } from "../../../modules/results/index.js";
import { say, t } from "../../../modules/text/index.js";
import { selectSelection } from "../../store/editorSlice.js";
import ElementRuler from "../editor/ElementRuler.jsx";

/** Where the table hides the inspector, the number that a pupil is likeliest to change between rows. */
export default function SettingRuler({ elements }) {
  const setting = likeliestSetting(elements, useSelector(selectSelection));
  if (!setting) return null;

  const { element, parameter } = setting;
  const label = t("quantities:ofElement", {
    label: say(parameter.field.label),
    name: elementName(element, elements),
  });
  return <ElementRuler {...{ element, parameter, label }} />;
}
