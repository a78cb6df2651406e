import { t } from "../../../modules/text/index.js";
import { examples } from "../../content/examples/index.js";
import useStyles from "./catalog.styles.js";
import CourseCard from "./CourseCard.jsx";

/** Start here, which needs nothing of the course, or a learner's `ContinueCard` once that is loaded. */
export default function CourseOffer({ hasBegun, ContinueCard }) {
  const styles = useStyles();
  if (hasBegun && ContinueCard) return <ContinueCard style={styles.courseOffer} />;
  return (
    <CourseCard
      scheme={examples.find(({ id }) => id === "white-light").scheme}
      title={t("catalog:course.title")}
      detail={t("catalog:course.detail")}
      action={t(hasBegun ? "catalog:course.continue" : "catalog:course.start")}
      style={styles.courseOffer}
    />
  );
}
