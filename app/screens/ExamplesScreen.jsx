import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";

import Button from "../components/Button.jsx";
import ExampleGrid from "../components/catalog/ExampleGrid.jsx";
import EmptyState from "../components/EmptyState.jsx";
import IconButton from "../components/IconButton.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import Segmented from "../components/Segmented.jsx";
import TextField from "../components/TextField.jsx";
import { examples } from "../content/index.js";
import { useSetting } from "../hooks/useSetting.js";
import { SETTING_CHOICES } from "../store/settingsSlice.js";
import { catalogSections } from "../utils/catalog.js";
import useStyles from "./ExamplesScreen.styles.js";

export default function ExamplesScreen() {
  const styles = useStyles();
  const [order, setOrder] = useSetting("catalogSort");
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const sections = useMemo(() => catalogSections(examples, { order, query }), [order, query]);
  const clear = () => setTyped("");

  return (
    <Screen tab>
      <ScreenBar tab title="Examples" />
      <View style={styles.controls}>
        <TextField
          hideLabel
          label="Search examples"
          placeholder="Search"
          icon="search-outline"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={typed}
          onChangeText={setTyped}
          trailing={
            typed ? (
              <IconButton label="Clear search" icon="close" tone="muted" onPress={clear} />
            ) : null
          }
          style={styles.search}
        />
        <Segmented
          label="Sort"
          choices={SETTING_CHOICES.catalogSort}
          value={order}
          onChange={setOrder}
        />
      </View>
      <ExampleGrid
        sections={sections}
        empty={
          <EmptyState
            icon="search-outline"
            title="No examples found"
            message="Try fewer words, or a topic such as lens, rainbow or polarizer."
          >
            <Button label="Show all examples" onPress={clear} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
