import { t } from "../../../modules/text/index.js";
import CourseHeader from "../../components/course/CourseHeader.jsx";
import UnitCard from "../../components/course/UnitCard.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenBar from "../../components/ScreenBar.jsx";
import SectionColumns from "../../components/SectionColumns.jsx";
import { practicals, units } from "../../content/course/index.js";
import { useSetting } from "../../hooks/useSetting.js";
import { inSyllabus } from "../../utils/course/progress.js";

export default function CourseScreen() {
  const [syllabus] = useSetting("syllabus");
  const shown = [...units, practicals]
    .map((unit) => ({ id: unit.id, unit, lessons: inSyllabus(unit.lessons, syllabus) }))
    .filter(({ lessons }) => lessons.length > 0);
  return (
    <Screen>
      <ScreenBar title={t("shell:titles.course")} />
      <SectionColumns
        header={<CourseHeader />}
        items={shown}
        renderSection={({ unit, lessons }, style) => <UnitCard {...{ unit, lessons, style }} />}
      />
    </Screen>
  );
}
