import { useMemo, useState } from "react";

import { elementName } from "../../../modules/kinds/index.js";
import {
  labelOf,
  measuresOf,
  needsLight,
  numbersReadOn,
} from "../../../modules/quantities/index.js";
import { columnOf, withColumn, withoutColumn } from "../../../modules/results/index.js";
import { itemsOf, LIMITS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useQuantities } from "../../hooks/compute/useQuantities.js";
import { useSetting } from "../../hooks/useSetting.js";
import Button from "../Button.jsx";
import Icon from "../Icon.jsx";
import IconButton from "../IconButton.jsx";
import Remark from "../measure/Remark.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import ExportButton from "./ExportButton.jsx";
import useStyles from "./results.styles.js";

/** The numbers of the element with that id, without those that are known to have no value now. */
function useNumbersOn(id, elements) {
  const { numbers, quick, layouts } = useMemo(() => {
    const all = elements.filter((it) => it.id === id).flatMap(numbersReadOn);
    return { numbers: all, quick: all.filter((it) => !needsLight(it)), layouts: [elements] };
  }, [id, elements]);
  const [values] = useQuantities(quick, layouts);
  // All come at once, so that no row moves under a finger.
  return values.includes(undefined)
    ? []
    : numbers.filter((it) => values[quick.indexOf(it)] !== null);
}

function Additions({ scheme, table, onChange }) {
  const [openId, setOpenId] = useState(null);
  const { elements, annotations } = scheme;
  const numbers = useNumbersOn(openId, elements);
  const offers = (quantities) =>
    quantities
      .filter((quantity) => columnOf(table, quantity) < 0)
      .map((quantity) => (
        <Row
          key={JSON.stringify(quantity)}
          icon="add"
          title={say(labelOf(quantity, itemsOf(scheme)))}
          onPress={() => onChange(withColumn(table, quantity, scheme))}
        />
      ));
  return (
    <Section title={t("results:options.add")}>
      {elements.flatMap((element) => {
        const isOpen = element.id === openId;
        return [
          <Row
            key={element.id}
            title={elementName(element, elements)}
            tone={isOpen ? "accent" : undefined}
            aria-expanded={isOpen}
            trailing={<Icon name={isOpen ? "chevron-up" : "chevron-down"} tone="muted" small />}
            onPress={() => setOpenId(isOpen ? null : element.id)}
          />,
          ...(isOpen ? offers(numbers) : []),
        ];
      })}
      {offers(measuresOf(annotations))}
    </Section>
  );
}

/** The columns of a table, to remove or add to, and the way to start a new one. */
export default function TableOptions({ scheme, table, headings, onChange, onClose }) {
  const styles = useStyles();
  const { notify } = useMessages();
  const [signConvention] = useSetting("signConvention");
  const isFull = headings.length === LIMITS.resultColumns;
  function clear() {
    onChange(null);
    onClose();
    notify(t("results:options.cleared"));
  }
  return (
    <>
      <Remark>
        {t(isFull ? "results:options.full" : "results:options.automatic", {
          most: LIMITS.resultColumns,
        })}
      </Remark>
      {table.signConvention !== signConvention && (
        <Remark>{t("results:options.otherSigns")}</Remark>
      )}
      {headings.length > 0 && (
        <Section title={t("results:options.columns")}>
          {headings.map(({ label, name }, index) => (
            <Row
              key={index}
              title={say(name ?? label)}
              style={styles.column}
              trailing={
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t("results:options.remove", { name: say(name ?? label) })}
                  onPress={() => onChange(withoutColumn(table, index))}
                />
              }
            />
          ))}
        </Section>
      )}
      {!isFull && itemsOf(scheme).length > 0 && <Additions {...{ scheme, table, onChange }} />}
      <ExportButton scheme={scheme} />
      <Button
        kind="danger"
        label={t("results:options.clear")}
        disabled={!scheme.results}
        onPress={clear}
      />
    </>
  );
}
