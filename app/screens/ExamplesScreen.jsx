import { useDeferredValue, useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { t } from "../../modules/text/index.js";
import Button from "../components/Button.jsx";
import CardGrid from "../components/CardGrid.jsx";
import CourseOffer from "../components/catalog/CourseOffer.jsx";
import ExampleCard from "../components/catalog/ExampleCard.jsx";
import EmptyState from "../components/EmptyState.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import SearchControls from "../components/SearchControls.jsx";
import { examples } from "../content/examples/index.js";
import { useLoaded } from "../hooks/useLoaded.js";
import { settingChoices, useSetting } from "../hooks/useSetting.js";
import { selectLessons } from "../store/courseSlices.js";
import { catalogSections } from "../utils/catalog/catalog.js";
import { loadCourse } from "./loadCourse.js";

export default function ExamplesScreen() {
  const [order, setOrder] = useSetting("catalogSort");
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const sections = useMemo(() => catalogSections(examples, { order, query }), [order, query]);
  const clear = () => setTyped("");
  const hasBegun = useSelector((state) => Object.keys(selectLessons(state)).length > 0);
  const course = useLoaded(loadCourse, hasBegun).loaded;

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
        header={
          query ? null : <CourseOffer hasBegun={hasBegun} ContinueCard={course?.ContinueCard} />
        }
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
