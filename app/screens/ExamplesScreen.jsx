import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { memoized } from "../../modules/basics/index.js";
import { t } from "../../modules/text/index.js";
import Button from "../components/Button.jsx";
import CardGrid from "../components/CardGrid.jsx";
import useStyles from "../components/catalog/catalog.styles.js";
import CourseOffer from "../components/catalog/CourseOffer.jsx";
import ExampleCard from "../components/catalog/ExampleCard.jsx";
import LatestTask from "../components/catalog/LatestTask.jsx";
import TopicChips from "../components/catalog/TopicChips.jsx";
import EmptyState from "../components/EmptyState.jsx";
import Loading from "../components/Loading.jsx";
import { loadNotes } from "../components/notes/LazyNote.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import SearchControls from "../components/SearchControls.jsx";
import { examples } from "../content/examples/index.js";
import { useLoaded } from "../hooks/useLoaded.js";
import { settingChoices, useSetting } from "../hooks/useSetting.js";
import { useUnits } from "../hooks/useUnits.js";
import { loadCourse } from "../loadPart.js";
import { selectLessons } from "../store/courseSlices.js";
import { catalogSections } from "../utils/catalog/catalog.js";

export default function ExamplesScreen() {
  const styles = useStyles();
  const [order, setOrder] = useSetting("catalogSort");
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const [tag, setTag] = useState(null);
  const units = useUnits();
  const notes = useLoaded(loadNotes, typed !== "");
  const noteOf = useMemo(
    () => memoized((example) => notes.loaded?.noteOf(example, units) ?? ""),
    [notes.loaded, units],
  );
  const sections = useMemo(
    () => catalogSections(examples, { order, query, tag, noteOf }),
    [order, query, tag, noteOf],
  );
  function clear() {
    setTyped("");
    setTag(null);
  }
  const hasBegun = useSelector((state) => Object.keys(selectLessons(state)).length > 0);
  const course = useLoaded(loadCourse, hasBegun || typed !== "").loaded;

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
          <View style={styles.header}>
            {query === "" && <LatestTask />}
            {query === "" && (
              <CourseOffer hasBegun={hasBegun} ContinueCard={course?.ContinueCard} />
            )}
            <TopicChips tag={tag} onChange={setTag} />
            {course && <course.LessonMatches query={query} />}
          </View>
        }
        sections={sections}
        rewindOn={sections}
        renderCard={(example, width) => (
          <ExampleCard key={example.id} example={example} width={width} />
        )}
        empty={
          notes.loaded ? (
            <EmptyState
              icon="search-outline"
              title={t("catalog:nothingFound.title")}
              message={t("catalog:nothingFound.message")}
            >
              <Button label={t("catalog:nothingFound.showAll")} onPress={clear} />
            </EmptyState>
          ) : (
            <Loading retry={notes.retry} />
          )
        }
      />
    </Screen>
  );
}
