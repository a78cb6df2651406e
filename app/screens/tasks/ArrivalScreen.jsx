import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "react-redux";

import { phrase, t } from "../../../modules/text/index.js";
import EmptyState from "../../components/EmptyState.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenBar from "../../components/ScreenBar.jsx";
import { NoTask, Opening } from "../../components/tasks/StoredTask.jsx";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useHandedIn } from "../../hooks/tasks/useHandedIn.js";
import { keepTask, savedTasks } from "../../store/taskStores.js";
import { reasonFor } from "../../utils/reasonFor.js";
import { openQuestions } from "../../utils/tasks/openQuestions.js";

/** Pupils open their own link to check it, and must not take it for broken. */
const ForTheTeacher = ({ name }) => (
  <Screen>
    <ScreenBar title={t("shell:titles.answers")} />
    <EmptyState
      icon="paper-plane-outline"
      title={t("tasks:opening.answersFrom", { name })}
      message={t("tasks:opening.notSetHere")}
    />
  </Screen>
);

/** Reads the `texts` of a link or an import, and gives way to their task or to its answers. */
export default function ArrivalScreen({ route, navigation }) {
  const store = useStore();
  const { warn } = useMessages();
  const { find, add, titleOf } = useHandedIn();
  const [end, setEnd] = useState(null);
  const texts = route.params?.texts;
  const goTo = (...screen) => void (navigation.isFocused() && navigation.popTo(...screen));

  async function openTask(task) {
    const { problem } = openQuestions(task);
    if (problem) return { problem };
    const entry = savedTasks.selectEntries(store.getState())[task.id];
    try {
      // A link never replaces the task that answers are marked against.
      if (!entry || savedTasks.contentOf(entry).problem)
        await store.dispatch(keepTask(task, { isOwn: entry?.isOwn }));
      return goTo("task", { id: task.id });
    } catch (error) {
      warn(t("tasks:opening.notKept", { reason: reasonFor(error) }));
      return goTo("task", { id: task.id, unstored: task });
    }
  }

  /** If there is nowhere to go, it gives the `problem`, or the `pupil` whose teacher is elsewhere. */
  async function open() {
    const [found] = await Promise.all([find(texts), store.dispatch(savedTasks.load())]);
    const answers = found.flatMap(({ answer }) => answer ?? []);
    const id = answers.find((answer) => titleOf(answer.task))?.task;
    if (id) return goTo("answers", { id, report: await add(id, found) });
    const { task } = found.find((it) => it.task) ?? {};
    if (task) return openTask(task);
    return answers.length > 0 ? { pupil: answers[0].name } : { problem: found[0].problem };
  }

  const arrive = useEffectEvent(() =>
    open()
      .catch((error) => ({ problem: phrase("tasks:adding.failed", { reason: reasonFor(error) }) }))
      .then((why) => why && setEnd({ texts, ...why })),
  );
  useEffect(() => void (Array.isArray(texts) && arrive()), [texts]);

  if (!Array.isArray(texts)) return <NoTask />;
  if (end?.texts !== texts) return <Opening />;
  return end.pupil ? <ForTheTeacher name={end.pupil} /> : <NoTask problem={end.problem} />;
}
