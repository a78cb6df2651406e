import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { LIMITS } from "../../../modules/scheme/index.js";
import { composeTask } from "../../../modules/tasks/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { keepTask } from "../../store/taskStores.js";
import { reasonFor } from "../../utils/reasonFor.js";
import SchemePreview from "../board/SchemePreview.jsx";
import Column from "../Column.jsx";
import IconButton from "../IconButton.jsx";
import Screen from "../Screen.jsx";
import ScreenBar from "../ScreenBar.jsx";
import TextField from "../TextField.jsx";
import Footer from "./Footer.jsx";
import useStyles from "./tasks.styles.js";

/**
 * The screen on which any task is named, tried and set. `source` is as for composeTask, and null while
 * it is being worked out. `form` is from useTaskForm. `children(task)` go under the title.
 */
export default function TaskForm({ name, cover, source, form, children }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { newId, storage } = useServices();
  const { warn } = useMessages();
  const { sizes, widths } = useTheme();
  const [id] = useState(() => newId());
  const { edits, change, clear } = form;
  const title = edits.title ?? name.slice(0, LIMITS.nameLength);
  const { task, problem } = useMemo(
    () => (source ? composeTask(source, { ...edits, id, title }) : {}),
    [source, id, title, edits],
  );

  async function set() {
    try {
      await dispatch(keepTask(task, { isOwn: true }));
      storage.askToPersist();
      navigation.replace("answers", { id });
    } catch (error) {
      warn(reasonFor(error));
    }
  }

  return (
    <Screen>
      <ScreenBar title={t("shell:titles.newTask")}>
        {clear && (
          <IconButton label={t("tasks:setting.clear")} icon="refresh-outline" onPress={clear} />
        )}
      </ScreenBar>
      <Column>
        <View style={styles.titleLine}>
          <View style={styles.cover}>
            <SchemePreview
              scheme={cover}
              palette="dark"
              width={widths.tile + sizes.icon}
              height={sizes.trigger}
            />
          </View>
          <TextField
            label={t("tasks:setting.title")}
            value={title}
            maxLength={LIMITS.nameLength}
            selectTextOnFocus
            style={styles.fill}
            onChangeText={(typed) => change({ title: typed })}
          />
        </View>
        {children(task)}
      </Column>
      <Footer
        problem={problem && say(problem)}
        disabled={!task}
        other={{
          label: t("tasks:setting.try"),
          icon: "play-outline",
          onPress: () => navigation.navigate("tryTask", { task }),
        }}
        main={{ label: t("tasks:setting.confirm"), onPress: set }}
      />
    </Screen>
  );
}
