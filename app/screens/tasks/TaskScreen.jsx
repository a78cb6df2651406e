import { useEffect, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import Button from "../../components/Button.jsx";
import IdeaCard from "../../components/course/IdeaCard.jsx";
import HandIn from "../../components/tasks/HandIn.jsx";
import QuestionList from "../../components/tasks/QuestionList.jsx";
import StoredTask, { NoTask, Opening } from "../../components/tasks/StoredTask.jsx";
import TaskPlayer from "../../components/tasks/TaskPlayer.jsx";
import { findLesson } from "../../content/course/index.js";
import { useStepDone } from "../../hooks/course/useStepDone.js";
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
  const countStep = useStepDone();
  const { id } = task;
  const lesson = findLesson(task.lesson);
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
      onStepDone={(step) => countStep(lesson, step)}
    >
      {(progress) => {
        const isWhole = !progress.done.includes(false);
        const list = (
          <QuestionList questions={questions} isLesson={Boolean(lesson)} {...progress} />
        );
        return (
          <>
            {isWhole ? lesson && <IdeaCard lesson={lesson} /> : list}
            <HandIn task={task} work={work} onName={(name) => dispatch(workNamed({ id, name }))} />
            {isWhole && list}
            <Button
              compact
              kind="quiet"
              label={t("tasks:handIn.startAgain")}
              onPress={() => remove("work", workRemoved(id))}
            />
          </>
        );
      }}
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
