import { useMemo, useState } from "react";

import { t } from "../../../modules/text/index.js";
import Button from "../../components/Button.jsx";
import Loading from "../../components/Loading.jsx";
import PupilMarks from "../../components/tasks/PupilMarks.jsx";
import { NoTask } from "../../components/tasks/StoredTask.jsx";
import TaskPlayer from "../../components/tasks/TaskPlayer.jsx";
import { useMarkedAnswers } from "../../hooks/tasks/useMarkedAnswers.js";
import { anyVariant, openQuestions } from "../../utils/tasks/openQuestions.js";

function TrialMarks({ task, questions, variant, answers, onPick }) {
  const rows = useMarkedAnswers(
    task,
    useMemo(() => [{ name: "", variant, answers }], [variant, answers]),
  );
  return rows ? (
    <PupilMarks
      title={t("tasks:trying.marks")}
      questions={questions}
      marks={rows[0].marks}
      onPick={onPick}
    />
  ) : (
    <Loading />
  );
}

function Trial({ task, onDone }) {
  const [variant] = useState(() => anyVariant(task));
  const [answers, setAnswers] = useState({});
  const { questions, problem } = useMemo(() => openQuestions(task, variant), [task, variant]);
  if (problem) return <NoTask problem={problem} />;
  return (
    <TaskPlayer
      {...{ task, questions, answers }}
      onAnswer={(id, answer) => setAnswers((old) => ({ ...old, [id]: answer }))}
    >
      {({ onPick }) => (
        <>
          <TrialMarks {...{ task, questions, variant, answers, onPick }} />
          <Button kind="primary" label={t("tasks:trying.done")} onPress={onDone} />
        </>
      )}
    </TaskPlayer>
  );
}

/** A task as a pupil gets it, and then its marks. Nothing is stored. */
export default function TryTaskScreen({ route, navigation }) {
  const task = route.params?.task;
  return task?.id ? <Trial task={task} onDone={() => navigation.goBack()} /> : <NoTask />;
}
