import { ActivityIndicator } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useTheme } from "../../context/ThemeContext.jsx";
import { loadLibrary, selectLibraryStatus } from "../../store/library/librarySlice.js";
import Button from "../Button.jsx";
import EmptyState from "../EmptyState.jsx";

/** Says why Studio home lists no scheme, and what to do about it. */
export default function NothingListed({ searching, onClearSearch, onCreate }) {
  const dispatch = useDispatch();
  const { colors, space } = useTheme();
  const status = useSelector(selectLibraryStatus);

  if (status === "loading") {
    return (
      <ActivityIndicator
        aria-label="Loading your schemes"
        color={colors.muted}
        style={{ margin: space.section }}
      />
    );
  }
  if (status === "failed") {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your schemes could not be read"
        message="Nothing was erased. In a browser, check that this site may store data."
      >
        <Button label="Try again" onPress={() => dispatch(loadLibrary())} />
      </EmptyState>
    );
  }
  if (searching) {
    return (
      <EmptyState icon="search-outline" title="No scheme has that name" message="Try fewer words.">
        <Button label="Show all schemes" onPress={onClearSearch} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="prism-outline"
      title="No schemes yet"
      message="Put a source and a lens on an empty board. What you save stays on this device."
    >
      <Button label="New" icon="add" onPress={onCreate} />
    </EmptyState>
  );
}
