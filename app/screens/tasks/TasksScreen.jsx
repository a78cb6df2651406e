import { useState } from "react";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import Button from "../../components/Button.jsx";
import Column from "../../components/Column.jsx";
import EmptyState from "../../components/EmptyState.jsx";
import IconButton from "../../components/IconButton.jsx";
import Loading from "../../components/Loading.jsx";
import Row from "../../components/Row.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenBar from "../../components/ScreenBar.jsx";
import Section from "../../components/Section.jsx";
import SourceSheet from "../../components/tasks/SourceSheet.jsx";
import useStyles from "../../components/tasks/tasks.styles.js";
import { useDeleting } from "../../hooks/tasks/useDeleting.js";
import { deleteTask, savedClasses, savedTasks } from "../../store/taskStores.js";

function TaskRow({ entry: { id, title, isOwn, savedAt }, navigation }) {
  const styles = useStyles();
  const remove = useDeleting();
  const count = useSelector((state) => savedClasses.selectEntries(state)[id]?.count ?? 0);
  const name = title || t("library:card.cannotOpen");
  const date = t("library:dates.day", { date: new Date(savedAt) });
  return (
    <View style={styles.proposal}>
      <View style={styles.fill}>
        <Row
          icon={isOwn ? "people-outline" : "create-outline"}
          title={name}
          detail={isOwn ? t("tasks:list.answers", { count, date }) : date}
          onPress={() => navigation.navigate(isOwn ? "answers" : "task", { id })}
        />
      </View>
      <IconButton
        label={t("tasks:list.delete", { name })}
        icon="trash-outline"
        tone="muted"
        onPress={() => remove("task", deleteTask(id), name)}
      />
    </View>
  );
}

export default function TasksScreen({ navigation }) {
  const dispatch = useDispatch();
  const status = useSelector(savedTasks.selectStatus);
  const entries = Object.values(useSelector(savedTasks.selectEntries)).sort(
    (a, b) => b.savedAt - a.savedAt,
  );
  const [isPicking, setPicking] = useState(false);
  const lists = {
    received: entries.filter(({ isOwn }) => !isOwn),
    own: entries.filter(({ isOwn }) => isOwn),
  };
  const create = { label: t("tasks:list.new"), icon: "add", onPress: () => setPicking(true) };
  return (
    <Screen>
      <ScreenBar title={t("shell:titles.tasks")}>
        {entries.length > 0 && <Button compact kind="quiet" {...create} />}
      </ScreenBar>
      <Column>
        {status === "loading" && <Loading />}
        {status === "failed" && (
          <EmptyState
            icon="alert-outline"
            title={t("tasks:opening.failed")}
            message={t("library:problems.storageUnreadable")}
          >
            <Button
              label={t("common:notLoaded.retry")}
              onPress={() => dispatch(savedTasks.load())}
            />
          </EmptyState>
        )}
        {status === "ready" && entries.length === 0 && (
          <EmptyState
            icon="school-outline"
            title={t("tasks:list.empty.title")}
            message={t("tasks:list.empty.message")}
          >
            <Button kind="primary" {...create} />
          </EmptyState>
        )}
        {Object.entries(lists).map(
          ([id, listed]) =>
            listed.length > 0 && (
              <Section key={id} title={t(`tasks:list.${id}`)}>
                {listed.map((entry) => (
                  <TaskRow key={entry.id} entry={entry} navigation={navigation} />
                ))}
              </Section>
            ),
        )}
      </Column>
      {isPicking && <SourceSheet onClose={() => setPicking(false)} />}
    </Screen>
  );
}
