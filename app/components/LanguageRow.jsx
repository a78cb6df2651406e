import { useState } from "react";

import { languageFor, t } from "../../modules/text/index.js";
import { useLanguage } from "../context/LanguageContext.jsx";
import { useServices } from "../context/ServicesContext.js";
import { useSetting } from "../hooks/useSetting.js";
import ChoiceSheet from "./ChoiceSheet.jsx";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";

/** Settings' row for the language. Each is listed by its own name, so that its readers can find it. */
export default function LanguageRow() {
  const { languages, locales } = useServices();
  const { wanted } = useLanguage();
  const [chosen, choose] = useSetting("language");
  const [isOpen, setOpen] = useState(false);
  const label = t("settings:language.title");
  const choices = [
    {
      id: null,
      name: t("settings:language.automatic"),
      row: { detail: languageFor(languages, locales.preferred()).name },
    },
    ...languages.map(({ code, name }) => ({
      id: code,
      name,
      row: { lang: code, accessibilityLanguage: code },
    })),
  ];
  return (
    <>
      <Row
        icon="language-outline"
        title={label}
        detail={wanted.name}
        aria-haspopup="dialog"
        trailing={<Icon name="chevron-down" tone="faint" small />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          label={label}
          choices={choices}
          value={chosen}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
