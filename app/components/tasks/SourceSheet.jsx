import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";

import { keyedBy } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import { practicals, units } from "../../content/course/index.js";
import { examples } from "../../content/examples/index.js";
import { chapters } from "../../content/puzzles/index.js";
import { selectLibrary } from "../../store/library/savedSchemes.js";
import { entryName } from "../../utils/library/listing.js";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Segmented from "../Segmented.jsx";
import Sheet from "../Sheet.jsx";
import Text from "../Text.jsx";

const NEWEST_SCHEMES = 20;

const groupsOf = (library) => ({
  scheme: [
    {
      title: t("tasks:picking.own"),
      items: library
        .slice(0, NEWEST_SCHEMES)
        .map((entry) => ({ id: entry.id, title: entryName(entry) })),
    },
    {
      title: t("tasks:picking.example"),
      items: examples.filter(({ tags }) => tags.includes("basics")),
    },
  ],
  lesson: [...units, practicals].map(({ title, lessons }) => ({ title, items: lessons })),
  puzzle: chapters.map(({ title, puzzles }) => ({ title, items: puzzles })),
});

/** What a new task can be made from. Every puzzle is offered, locked or not. */
export default function SourceSheet({ onClose }) {
  const navigation = useNavigation();
  const [shown, setShown] = useState("scheme");
  const groups = groupsOf(useSelector(selectLibrary));
  const screen = shown === "scheme" ? "newTask" : "bundledTask";
  return (
    <Sheet title={t("tasks:list.new")} onClose={onClose}>
      <Segmented
        even
        label={t("tasks:picking.kind")}
        choices={keyedBy(Object.keys(groups), (kind) => t(`tasks:picking.${kind}`))}
        value={shown}
        onChange={setShown}
      />
      {shown === "scheme" && (
        <Text variant="detail" tone="muted">
          {t("tasks:picking.shareInstead")}
        </Text>
      )}
      {groups[shown].map(
        ({ title, items }) =>
          items.length > 0 && (
            <Section key={title} title={title}>
              {items.map(({ id, title: name }) => (
                <Row
                  key={id}
                  title={name}
                  onPress={() => navigation.navigate(screen, { kind: shown, id })}
                />
              ))}
            </Section>
          ),
      )}
    </Sheet>
  );
}
