import { View } from "react-native";
import { useSelector } from "react-redux";

import { varietyOf } from "../../../modules/kinds/index.js";
import { formatNumber, say } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { allOf, itemName } from "../../store/editorCommands.js";
import { selectScheme, selectSelection } from "../../store/editorSlice.js";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./ElementList.styles.js";
import ElementPicture from "./ElementPicture.jsx";

function detailOf(item) {
  const place = (item.points?.[0] ?? [item.x, item.y]).map((mm) => formatNumber(mm, 0)).join(", ");
  const states = [item.locked && "Locked", item.enabled === false && "Off"];
  const variety = !item.points && varietyOf(item);
  return [...states, item.points ? item.text : variety && say(variety), `at ${place}`]
    .filter(Boolean)
    .join(" · ");
}

/** Every element and annotation, wherever it lies. With `multiSelect`, a tap adds or removes one. */
export default function ElementList({ multiSelect, onSelect }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const scheme = useSelector(selectScheme);
  const selection = useSelector(selectSelection);
  const items = allOf(scheme);

  if (items.length === 0) {
    return <Text tone="muted">Nothing is on the board yet. Add a source from the palette.</Text>;
  }
  return (
    <View>
      {items.map((item) => {
        const isSelected = selection.includes(item.id);
        const toggled = isSelected
          ? selection.filter((id) => id !== item.id)
          : [...selection, item.id];
        const [name, detail] = [itemName(item, scheme), detailOf(item)];
        return (
          <Touchable
            key={item.id}
            role={multiSelect ? "checkbox" : "button"}
            aria-label={`${name}, ${detail}`}
            aria-checked={multiSelect ? isSelected : undefined}
            style={styles.row}
            onPress={() => onSelect(multiSelect ? toggled : [item.id])}
          >
            <View style={[styles.picture, item.enabled === false && styles.off]}>
              {item.points ? (
                <Icon
                  name={item.kind === "label" ? "text-outline" : "analytics-outline"}
                  tone="muted"
                />
              ) : (
                <ElementPicture element={item} width={sizes.touch} height={sizes.touch} />
              )}
            </View>
            <View style={styles.words}>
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
      })}
    </View>
  );
}
