import { useSelector } from "react-redux";

import { chapterProgress } from "../../modules/puzzles/index.js";
import { t } from "../../modules/text/index.js";
import DeadEnd from "../components/DeadEnd.jsx";
import PredictionPlay from "../components/puzzles/PredictionPlay.jsx";
import RoutePlay from "../components/puzzles/RoutePlay.jsx";
import { chapters, findPuzzle } from "../content/puzzles/index.js";
import { selectProgress } from "../store/progressSlice.js";

const PLAYS = { route: RoutePlay, predict: PredictionPlay };

export default function PuzzleScreen({ route }) {
  const progress = useSelector(selectProgress);
  const puzzle = findPuzzle(route.params.id);
  if (!puzzle) return <DeadEnd title={t("puzzles:missing")} />;

  const chapter = chapters.find(({ number }) => number === puzzle.chapter);
  const place = chapter.puzzles.indexOf(puzzle);
  if (chapterProgress(chapter, progress).records[place].state === "locked") {
    const message = t("puzzles:locked.message", { title: chapter.puzzles[place - 1].title });
    return (
      <DeadEnd icon="lock-closed-outline" title={t("puzzles:locked.title")} message={message} />
    );
  }
  const Play = PLAYS[puzzle.type];
  return <Play key={puzzle.id} puzzle={puzzle} />;
}
