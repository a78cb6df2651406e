import EmptyState from "./EmptyState.jsx";
import Screen from "./Screen.jsx";
import ScreenBar from "./ScreenBar.jsx";

/** Stands in for a screen whose address names something that cannot be shown. */
export default function DeadEnd({
  title,
  icon = "help-outline",
  message = "The address may be mistyped. Go back and choose from the list.",
}) {
  return (
    <Screen>
      <ScreenBar title="Not available" />
      <EmptyState icon={icon} title={title} message={message} />
    </Screen>
  );
}
