import { useEffect, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import Button from "../../components/Button.jsx";
import HandIn from "../../components/tasks/HandIn.jsx";
import QuestionList from "../../components/tasks/QuestionList.jsx";
import StoredTask, { NoTask, Opening } from "../../components/tasks/StoredTask.jsx";
import TaskPlayer from "../../components/tasks/TaskPlayer.jsx";
import { useDeleting } from "../../hooks/tasks/useDeleting.js";
import {
  selectWork,
  workAnswered,
  workBegun,
  workNamed,
  workRemoved,
} from "../../store/taskStores.js";
import { anyVariant, openQuestions } from "../../utils/tasks/openQuestions.js";

function Work({ task }) {
  const dispatch = useDispatch();
  const remove = useDeleting();
  const { id } = task;
  const work = useSelector((state) => selectWork(state)[id]);
  const variant = work?.variant;
  const { questions, problem } = useMemo(
    () => (variant === undefined ? {} : openQuestions(task, variant)),
    [task, variant],
  );
  useEffect(() => {
    if (variant === undefined) dispatch(workBegun({ id: task.id, variant: anyVariant(task) }));
  }, [dispatch, task, variant]);

  if (!questions) return problem ? <NoTask problem={problem} /> : <Opening />;
  return (
    <TaskPlayer
      {...{ task, questions }}
      answers={work.answers}
      onAnswer={(questionId, answer) => dispatch(workAnswered({ id, questionId, answer }))}
    >
      {(progress) => (
        <>
          {progress.done.includes(false) && <QuestionList questions={questions} {...progress} />}
          <HandIn task={task} work={work} onName={(name) => dispatch(workNamed({ id, name }))} />
          {!progress.done.includes(false) && <QuestionList questions={questions} {...progress} />}
          <Button
            compact
            kind="quiet"
            label={t("tasks:handIn.startAgain")}
            onPress={() => remove("work", workRemoved(id))}
          />
        </>
      )}
    </TaskPlayer>
  );
}

/** The pupil's side of a task. */
export default function TaskScreen({ route: { params } }) {
  return (
    <StoredTask id={params.id} unstored={params.unstored}>
      {({ task }) => <Work key={task.id} task={task} />}
    </StoredTask>
  );
}
