import { t } from "../../modules/text/index.js";
import IconButton from "./IconButton.jsx";
import TextField from "./TextField.jsx";

export default function SearchField({ query, onSearch, ...field }) {
  const clear = (
    <IconButton
      label={t("common:clearSearch")}
      icon="close"
      tone="muted"
      onPress={() => onSearch("")}
    />
  );
  return (
    <TextField
      hideLabel
      placeholder={t("common:search")}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={query}
      onChangeText={onSearch}
      trailing={query ? clear : null}
      {...field}
    />
  );
}
