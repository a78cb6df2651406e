import { t } from "../../../modules/text/index.js";
import { ROUND_LENGTH } from "../../utils/course/practice.js";
import Ending from "./Ending.jsx";

export default function PracticeEnd({ unit, score, onAgain }) {
  return (
    <Ending
      title={t("course:practice.score", { score, total: ROUND_LENGTH })}
      detail={unit.title}
      offer={{ label: t("course:practice.again"), onPress: onAgain }}
    />
  );
}
