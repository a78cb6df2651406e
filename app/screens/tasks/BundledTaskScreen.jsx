import { useMemo } from "react";

import { playScheme } from "../../../modules/puzzles/index.js";
import { t } from "../../../modules/text/index.js";
import DeadEnd from "../../components/DeadEnd.jsx";
import Row from "../../components/Row.jsx";
import Section from "../../components/Section.jsx";
import TaskForm from "../../components/tasks/TaskForm.jsx";
import { findLesson } from "../../content/course/index.js";
import { findPuzzle } from "../../content/puzzles/index.js";
import { useTaskForm } from "../../hooks/tasks/useTaskForm.js";

function bundledOf(kind, id) {
  const source = { [kind]: id };
  const lesson = kind === "lesson" && findLesson(id);
  const puzzle = kind === "puzzle" && findPuzzle(id);
  if (lesson)
    return { source, name: lesson.title, cover: lesson.cover, goal: lesson.question, type: kind };
  return (
    puzzle && {
      source,
      name: puzzle.title,
      cover: playScheme(puzzle, []),
      goal: puzzle.goal,
      type: puzzle.type,
    }
  );
}

/** Sets a lesson or a puzzle as a task. */
export default function BundledTaskScreen({ route }) {
  const { kind, id } = route.params;
  const bundled = useMemo(() => bundledOf(kind, id), [kind, id]);
  const form = useTaskForm(`${kind}-${id}`);
  if (!bundled) return <DeadEnd title={t("tasks:setting.missing")} />;
  const { goal, type, ...subject } = bundled;
  return (
    <TaskForm {...subject} form={form}>
      {() => (
        <Section>
          <Row title={goal} detail={t(`tasks:setting.howMarked.${type}`)} />
        </Section>
      )}
    </TaskForm>
  );
}
