import { useSelector } from "react-redux";

import { t } from "../../modules/text/index.js";
import ChapterCard from "../components/puzzles/ChapterCard.jsx";
import UpNext from "../components/puzzles/UpNext.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import SectionColumns from "../components/SectionColumns.jsx";
import { chapters } from "../content/puzzles/index.js";
import { selectProgress } from "../store/progressSlice.js";

export default function PuzzlesScreen() {
  const progress = useSelector(selectProgress);
  return (
    <Screen tab>
      <ScreenBar tab title={t("shell:titles.puzzles")} />
      <SectionColumns
        header={<UpNext progress={progress} />}
        items={chapters}
        renderSection={(chapter, style) => <ChapterCard {...{ chapter, progress, style }} />}
      />
    </Screen>
  );
}
