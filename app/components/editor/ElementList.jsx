import { memo, useDeferredValue } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { varietyOf } from "../../../modules/kinds/index.js";
import { itemsOf } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useUnits } from "../../hooks/useUnits.js";
import { itemName } from "../../store/editorCommands.js";
import { selectScheme, selectSelection } from "../../store/editorSlice.js";
import { describePoint } from "../../utils/fields/describeValue.js";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./editor.styles.js";
import ElementPicture from "./ElementPicture.jsx";

const FIRST_ROWS = 14;

function detailOf(item, units) {
  const variety = !item.points && varietyOf(item);
  const place = describePoint(item.points?.[0] ?? [item.x, item.y], units);
  return [
    item.locked && t("editor:state.locked"),
    item.enabled === false && t("editor:state.off"),
    variety ? say(variety) : item.text,
    t("editor:list.at", { place }),
  ]
    .filter(Boolean)
    .join(" · ");
}

// A component of its own, so that React can pause between rows.
const ItemRow = memo(function ItemRow({ item, scheme, selection, multiSelect, onSelect }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const units = useUnits();
  const isSelected = selection.includes(item.id);
  const toggled = isSelected ? selection.filter((id) => id !== item.id) : [...selection, item.id];
  const [name, detail] = [itemName(item, scheme), detailOf(item, units)];
  return (
    <Touchable
      role={multiSelect ? "checkbox" : "button"}
      aria-label={`${name}, ${detail}`}
      aria-checked={multiSelect ? isSelected : undefined}
      style={styles.listRow}
      onPress={() => onSelect(multiSelect ? toggled : [item.id])}
    >
      <View style={[styles.picture, item.enabled === false && styles.off]}>
        {item.points ? (
          <Icon name={item.kind === "label" ? "text-outline" : "analytics-outline"} tone="muted" />
        ) : (
          <ElementPicture element={item} width={sizes.touch} height={sizes.touch} />
        )}
      </View>
      <View style={styles.fill}>
        <Text variant="strong" tone={isSelected ? "accent" : "text"}>
          {name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark-circle" tone="accent" />}
      {multiSelect && !isSelected && <Icon name="ellipse-outline" tone="faint" />}
    </Touchable>
  );
});

/** Every element and annotation, wherever it lies. With `multiSelect`, a tap adds or removes one. */
export default function ElementList({ multiSelect, onSelect }) {
  const scheme = useSelector(selectScheme);
  const selection = useSelector(selectSelection);
  // The rows out of sight follow in a render that touches can interrupt.
  const items = itemsOf(scheme).slice(0, useDeferredValue(Infinity, FIRST_ROWS));

  if (items.length === 0) return <Text tone="muted">{t("editor:list.empty")}</Text>;
  return (
    <View>
      {items.map((item) => (
        <ItemRow key={item.id} {...{ item, scheme, selection, multiSelect, onSelect }} />
      ))}
    </View>
  );
}
