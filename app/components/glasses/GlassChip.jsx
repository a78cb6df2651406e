import { useState } from "react";

import { t } from "../../../modules/text/index.js";
import Chip from "../Chip.jsx";
import Icon from "../Icon.jsx";
import GlassQuestion from "./GlassQuestion.jsx";

/** Among the built-in materials, the way to the makers' catalogues. `name` is that of a glass from them. */
export default function GlassChip({ name, onChoose, ...chip }) {
  const [isAsking, setAsking] = useState(false);

  function answer(substance) {
    setAsking(false);
    if (substance) onChoose(substance);
  }

  const label = t("editor:glasses.find");
  return (
    <>
      <Chip
        label={name ?? label}
        aria-label={name ? t("common:labelled", { label, value: name }) : label}
        selected={name !== null}
        leading={<Icon name="search-outline" tone={name ? "accent" : "muted"} small />}
        onPress={() => setAsking(true)}
        {...chip}
      />
      {isAsking && <GlassQuestion title={t("editor:glasses.title")} answer={answer} />}
    </>
  );
}
