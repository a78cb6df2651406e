import { t } from "../../modules/text/index.js";
import EmptyState from "./EmptyState.jsx";
import Screen from "./Screen.jsx";
import ScreenBar from "./ScreenBar.jsx";

/** Stands in for a screen whose address names something that cannot be shown. */
export default function DeadEnd({
  title,
  icon = "help-outline",
  message = t("common:notAvailable.message"),
}) {
  return (
    <Screen>
      <ScreenBar title={t("common:notAvailable.title")} />
      <EmptyState icon={icon} title={title} message={message} />
    </Screen>
  );
}
