import { cosDeg } from "../../../modules/basics/index.js";
import { isEye } from "../../../modules/kinds/index.js";
import { parametersOf } from "../../../modules/studio/index.js";
import { t } from "../../../modules/text/index.js";
import useStyles from "./editor.styles.js";
import ElementRuler from "./ElementRuler.jsx";

function focusingIdOf(target) {
  if (isEye(target)) return "spectacles";
  return Math.abs(cosDeg(target.angleDeg)) > Math.SQRT1_2 ? "x" : "y";
}

/** Picture's focusing ring. It moves a screen along the light, or changes an eye's spectacles. */
export default function FocusRuler({ target }) {
  const styles = useStyles();
  const parameter = parametersOf(target).find(({ id }) => id === focusingIdOf(target));
  const label = t(`picture:focusing.${parameter.id}`);
  return <ElementRuler element={target} {...{ parameter, label }} style={styles.focusRuler} />;
}
