import { keyedBy } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import { TAGS } from "../../content/examples/index.js";
import FilterChips from "../FilterChips.jsx";

/** Picks one of the examples' tags, or null for all. */
export default function TopicChips({ tag, onChange }) {
  return (
    <FilterChips
      label={t("catalog:topic")}
      choices={keyedBy(["all", ...TAGS], (id) => t(`catalog:tags.${id}`))}
      value={tag ?? "all"}
      onChange={(id) => onChange(id === tag || id === "all" ? null : id)}
    />
  );
}
