import { ActivityIndicator } from "react-native";

import { t } from "../../modules/text/index.js";
import { useLoaded } from "../hooks/useLoaded.js";
import { COLORS } from "../theme.js";
import Button from "./Button.jsx";
import EmptyState from "./EmptyState.jsx";
import Screen from "./Screen.jsx";
import ScreenBar from "./ScreenBar.jsx";

/** The screen that `load()` exports by that name, fetched when it is first opened. */
export function lazyScreen(load, name) {
  return function LazyScreen(props) {
    const { loaded, retry } = useLoaded(load);
    const Loaded = loaded?.[name];
    if (Loaded) return <Loaded {...props} />;
    return (
      <Screen>
        <ScreenBar title={t(`shell:titles.${props.route.name}`)} />
        {retry ? (
          <EmptyState
            icon="cloud-offline-outline"
            title={t("common:notLoaded.title")}
            message={t("common:notLoaded.message")}
          >
            <Button label={t("common:notLoaded.retry")} onPress={retry} />
          </EmptyState>
        ) : (
          <ActivityIndicator aria-label={t("common:loading")} color={COLORS.accent} />
        )}
      </Screen>
    );
  };
}
