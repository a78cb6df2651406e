import { useMemo } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { keyedBy } from "../../../modules/basics/index.js";
import { say, t } from "../../../modules/text/index.js";
import AlertText from "../../components/AlertText.jsx";
import Button from "../../components/Button.jsx";
import Column from "../../components/Column.jsx";
import EmptyState from "../../components/EmptyState.jsx";
import IconButton from "../../components/IconButton.jsx";
import Loading from "../../components/Loading.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenBar from "../../components/ScreenBar.jsx";
import Segmented from "../../components/Segmented.jsx";
import AddAnswers from "../../components/tasks/AddAnswers.jsx";
import AddingReport from "../../components/tasks/AddingReport.jsx";
import ClassResults from "../../components/tasks/ClassResults.jsx";
import SendRows from "../../components/tasks/SendRows.jsx";
import StoredTask, { NoTask } from "../../components/tasks/StoredTask.jsx";
import useStyles from "../../components/tasks/tasks.styles.js";
import Text from "../../components/Text.jsx";
import { useDeleting } from "../../hooks/tasks/useDeleting.js";
import { useMarkedAnswers } from "../../hooks/tasks/useMarkedAnswers.js";
import { savedClasses } from "../../store/taskStores.js";
import { openQuestions } from "../../utils/tasks/openQuestions.js";

const PAGES = ["send", "byPupil", "byQuestion"];
const NO_CLASS = { answers: [] };

function Pages({ task, questions, params, navigation }) {
  const styles = useStyles();
  const remove = useDeleting();
  const entry = useSelector((state) => savedClasses.selectEntries(state)[task.id]);
  const { item: { answers } = NO_CLASS, problem } = entry ? savedClasses.contentOf(entry) : {};
  const rows = useMarkedAnswers(task, answers);
  const { report, page = answers.length > 0 || report ? "byPupil" : "send" } = params;

  const header = report?.notes && (
    <AddingReport {...report} onDismiss={() => navigation.setParams({ report: null })} />
  );
  const footer = (answers.length > 0 || problem) && (
    <Button
      kind="danger"
      label={t("tasks:class.deleteAll")}
      onPress={async () =>
        (await remove("all", savedClasses.remove([task.id]))) &&
        navigation.setParams({ report: null })
      }
    />
  );

  function content() {
    if (page === "send") {
      return (
        <Column>
          <SendRows
            document={task}
            name={task.title}
            topic="sending"
            title={t("tasks:sending.title")}
          />
          <Text variant="detail" tone="muted">
            {t("tasks:sending.practice")}
          </Text>
        </Column>
      );
    }
    if (answers.length > 0 && rows?.length > 0)
      return (
        <ClassResults {...{ task, questions, rows, header, footer }} byPupil={page === "byPupil"} />
      );
    return (
      <Column>
        {header}
        {problem && <AlertText text={say(problem)} />}
        {answers.length > 0 ? (
          <Loading />
        ) : (
          footer || (
            <EmptyState
              icon="people-outline"
              title={t("tasks:class.empty.title")}
              message={t("tasks:class.empty.message")}
            />
          )
        )}
      </Column>
    );
  }

  return (
    <Screen>
      <ScreenBar title={task.title}>
        <IconButton
          label={t("tasks:setting.try")}
          icon="play-outline"
          onPress={() => navigation.navigate("tryTask", { task })}
        />
      </ScreenBar>
      <View style={styles.top}>
        <Segmented
          label={t("tasks:class.show")}
          choices={keyedBy(PAGES, (id) => t(`tasks:class.${id}`))}
          value={page}
          onChange={(id) => navigation.setParams({ page: id })}
        />
      </View>
      {content()}
      <AddAnswers
        taskId={task.id}
        onAdded={(added) => navigation.setParams({ page: "byPupil", report: added })}
      />
    </Screen>
  );
}

function Answers({ task, ...screen }) {
  const { questions, problem } = useMemo(() => openQuestions(task), [task]);
  return problem ? <NoTask problem={problem} /> : <Pages {...{ task, questions }} {...screen} />;
}

/** The teacher's side of a task. A pupil's device does not show it, as it has the right answers. */
export default function AnswersScreen({ route: { params }, navigation }) {
  return (
    <StoredTask id={params.id}>
      {({ task, isOwn }) =>
        isOwn ? <Answers key={task.id} {...{ task, params, navigation }} /> : <NoTask />
      }
    </StoredTask>
  );
}
