import { useNavigation, usePreventRemove } from "@react-navigation/native";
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
import { reasonFor } from "../../utils/library/storageFailure.js";
import SchemePreview from "../board/SchemePreview.jsx";
import Column from "../Column.jsx";
import Screen from "../Screen.jsx";
import ScreenBar from "../ScreenBar.jsx";
import TextField from "../TextField.jsx";
import Footer from "./Footer.jsx";
import useStyles from "./tasks.styles.js";

function useAskBeforeLeaving(hasWords) {
  const navigation = useNavigation();
  const { ask } = useMessages();
  const askToDiscard = () =>
    ask({
      title: t("tasks:setting.leaving.title"),
      message: t("tasks:setting.leaving.message"),
      choices: [
        { label: t("common:cancel") },
        { label: t("library:discard"), value: true, kind: "danger" },
      ],
    });
  usePreventRemove(hasWords, async ({ data: { action } }) => {
    // Only a task that has been set replaces its form.
    if (action.type === "REPLACE" || (await askToDiscard())) navigation.dispatch(action);
  });
}

/**
 * The screen on which any task is named, tried and set. `source` and `edits` are as for composeTask;
 * there is no `source` while it is being worked out. `children(task)` go under the title.
 */
export default function TaskForm({ name, cover, source, edits, children }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { newId, storage } = useServices();
  const { warn } = useMessages();
  const { sizes, widths } = useTheme();
  const [id] = useState(() => newId());
  const [typed, setTyped] = useState(null);
  const title = typed ?? name.slice(0, LIMITS.nameLength);
  const { task, problem } = useMemo(
    () => (source ? composeTask(source, { id, title, ...edits }) : {}),
    [source, id, title, edits],
  );
  const { own = {}, prompts = {} } = edits ?? {};
  useAskBeforeLeaving(
    [typed, own.prompt, own.right, own.wrong, ...Object.values(prompts)].some(Boolean),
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
      <ScreenBar title={t("shell:titles.newTask")} />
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
            onChangeText={setTyped}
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
