import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { ENGLISH, languageFor, loadLanguage, switchLanguage } from "../../modules/text/index.js";
import { useServices } from "./ServicesContext.js";

const LanguageContext = createContext(null);

/** Most users keep the device's language, so it loads while their settings are being read. */
export const preloadLanguage = ({ languages, locales }) =>
  void loadLanguage(languageFor(languages, locales.preferred())).catch(() => {});

/** Shows its children once the user's language has loaded, or in English if it cannot. */
export function LanguageProvider({ children }) {
  const { languages, locales } = useServices();
  const chosen = useSelector((state) => state.settings.language);
  const wanted = useMemo(
    () => languageFor(languages, locales.preferred(), chosen),
    [languages, locales, chosen],
  );
  const [shown, setShown] = useState(null);

  const value = useMemo(() => {
    function show(language) {
      switchLanguage(language);
      locales.declare(language.locale);
      setShown(language);
    }
    return { shown, wanted, show };
  }, [shown, wanted, locales]);

  useEffect(() => {
    if (value.shown) return;
    loadLanguage(value.wanted).then(
      () => value.show(value.wanted),
      () => value.show(ENGLISH),
    );
  }, [value]);

  return shown && <LanguageContext value={value}>{children}</LanguageContext>;
}

/** The Language that is `shown`, the one that is `wanted`, and `show(language)` for one that has loaded. */
export const useLanguage = () => useContext(LanguageContext);
