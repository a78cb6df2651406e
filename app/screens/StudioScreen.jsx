import { useDeferredValue, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";

import { t } from "../../modules/text/index.js";
import Button from "../components/Button.jsx";
import CardGrid from "../components/CardGrid.jsx";
import ExampleRow from "../components/catalog/ExampleRow.jsx";
import BackupOffer from "../components/library/BackupOffer.jsx";
import ImportSheet from "../components/library/ImportSheet.jsx";
import LibraryHeading from "../components/library/LibraryHeading.jsx";
import NothingListed from "../components/library/NothingListed.jsx";
import SchemeActions from "../components/library/SchemeActions.jsx";
import SchemeCard from "../components/library/SchemeCard.jsx";
import StartButtons from "../components/library/StartButtons.jsx";
import UnsavedWork from "../components/library/UnsavedWork.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import SearchControls from "../components/SearchControls.jsx";
import { useTheme } from "../context/ThemeContext.jsx";
import { useLibraryActions } from "../hooks/library/useLibraryActions.js";
import { useToday } from "../hooks/library/useToday.js";
import { settingChoices, useSetting } from "../hooks/useSetting.js";
import { savedSchemes, selectLibrary } from "../store/library/savedSchemes.js";
import { librarySections } from "../utils/library/listing.js";

const SEARCHABLE_FROM = 7;
const SHORT_UNDER = 660;

export default function StudioScreen({ navigation }) {
  const { textScale, wide } = useTheme();
  const { height } = useWindowDimensions();
  // A scheme that has just been imported opens before it is listed.
  const entries = useDeferredValue(useSelector(selectLibrary));
  // It waits with them, or the list would be called empty before it is shown.
  const status = useDeferredValue(useSelector(savedSchemes.selectStatus));
  const today = useToday();
  const { create } = useLibraryActions();
  const [order, setOrder] = useSetting("librarySort");
  const [typed, setTyped] = useState("");
  const [importing, setImporting] = useState(false);
  const [chosenId, setChosenId] = useState(null);
  const chosen = entries.find(({ id }) => id === chosenId);
  const query = useDeferredValue(typed);
  const sections = useMemo(
    () => librarySections(entries, { order, query }, today),
    [entries, order, query, today],
  );

  const startButtons = <StartButtons onCreate={create} onImport={() => setImporting(true)} />;
  // A short window has room for the examples or for the empty state, but not for both.
  const examplesLast = height < SHORT_UNDER * textScale && entries.length === 0;
  const header = (
    <>
      {!wide && startButtons}
      <UnsavedWork today={today} />
      <BackupOffer entries={entries} today={today} />
      {!examplesLast && <ExampleRow />}
      {entries.length > 0 && <LibraryHeading />}
    </>
  );

  return (
    <Screen tab>
      <ScreenBar tab title={t("shell:titles.studio")}>
        <Button
          compact
          kind="quiet"
          icon="school-outline"
          label={t("shell:titles.tasks")}
          onPress={() => navigation.navigate("tasks")}
        />
        {wide && startButtons}
      </ScreenBar>
      {(entries.length >= SEARCHABLE_FROM || typed !== "") && (
        <SearchControls
          label={t("library:search")}
          query={typed}
          onSearch={setTyped}
          orders={settingChoices("librarySort")}
          order={order}
          onSort={setOrder}
        />
      )}
      <CardGrid
        testID="scheme-grid"
        sections={sections}
        rewindOn={`${order} ${query} ${sections[0]?.items[0].id}`}
        renderCard={(entry, width) => (
          <SchemeCard
            key={entry.id}
            entry={entry}
            today={today}
            width={width}
            onActions={setChosenId}
          />
        )}
        header={query ? null : header}
        empty={
          <>
            <NothingListed
              status={status}
              searching={query !== ""}
              onClearSearch={() => setTyped("")}
              onCreate={create}
            />
            {examplesLast && <ExampleRow />}
          </>
        }
      />
      <ImportSheet visible={importing} onClose={() => setImporting(false)} />
      {chosen && <SchemeActions entry={chosen} onClose={() => setChosenId(null)} />}
    </Screen>
  );
}
