import { useDeferredValue, useMemo, useState } from "react";

import { t } from "../../modules/text/index.js";
import Button from "../components/Button.jsx";
import CardGrid from "../components/CardGrid.jsx";
import ExampleCard from "../components/catalog/ExampleCard.jsx";
import EmptyState from "../components/EmptyState.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import SearchControls from "../components/SearchControls.jsx";
import { examples } from "../content/index.js";
import { settingChoices, useSetting } from "../hooks/useSetting.js";
import { catalogSections } from "../utils/catalog/catalog.js";

export default function ExamplesScreen() {
  const [order, setOrder] = useSetting("catalogSort");
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const sections = useMemo(() => catalogSections(examples, { order, query }), [order, query]);
  const clear = () => setTyped("");

  return (
    <Screen tab>
      <ScreenBar tab title={t("shell:titles.examples")} />
      <SearchControls
        label={t("catalog:search.label")}
        query={typed}
        onSearch={setTyped}
        orders={settingChoices("catalogSort")}
        order={order}
        onSort={setOrder}
      />
      <CardGrid
        testID="example-grid"
        sections={sections}
        rewindOn={sections}
        renderCard={(example, width) => (
          <ExampleCard key={example.id} example={example} width={width} />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title={t("catalog:nothingFound.title")}
            message={t("catalog:nothingFound.message")}
          >
            <Button label={t("catalog:nothingFound.showAll")} onPress={clear} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
