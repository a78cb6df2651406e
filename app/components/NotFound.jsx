import EmptyState from "./EmptyState.jsx";
import Screen from "./Screen.jsx";
import ScreenBar from "./ScreenBar.jsx";

/** Stands in for a screen whose address names something that Sundog does not have. */
export default function NotFound({ thing }) {
  return (
    <Screen>
      <ScreenBar title="Not found" />
      <EmptyState
        icon="help-outline"
        title={`No such ${thing}`}
        message="The address may be mistyped. Go back and choose from the list."
      />
    </Screen>
  );
}
