import { ActivityIndicator } from "react-native";

import { t } from "../../modules/text/index.js";
import { COLORS } from "../theme.js";
import Button from "./Button.jsx";
import EmptyState from "./EmptyState.jsx";

/** Stands in for a script that useLoaded is fetching, or that it can `retry`. */
export default function Loading({ retry }) {
  if (!retry) return <ActivityIndicator aria-label={t("common:loading")} color={COLORS.accent} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t("common:notLoaded.title")}
      message={t("common:notLoaded.message")}
    >
      <Button label={t("common:notLoaded.retry")} onPress={retry} />
    </EmptyState>
  );
}
