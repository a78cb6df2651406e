import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { loadLanguage, t } from "../../modules/text/index.js";
import { useLanguage } from "../context/LanguageContext.jsx";
import { useMessages } from "../context/MessagesContext.jsx";

/**
 * Follows the language setting while the tabs are in front. So a change made in another window
 * waits until the user leaves a lesson or the editor, and never disturbs their work.
 */
export function useLanguageChanges() {
  const { shown, wanted, show } = useLanguage();
  const { warn } = useMessages();
  const [attempt, setAttempt] = useState(0);
  const isDue = useIsFocused() && wanted.locale !== shown.locale;

  useEffect(() => {
    if (!isDue) return undefined;
    let isStillDue = true;
    let dismiss;
    function report() {
      const retry = { label: t("common:notLoaded.retry"), onPress: () => setAttempt(attempt + 1) };
      dismiss = warn(t("settings:language.notLoaded", { name: wanted.name }), retry);
    }
    loadLanguage(wanted).then(
      () => isStillDue && show(wanted),
      () => isStillDue && report(),
    );
    return () => {
      isStillDue = false;
      dismiss?.();
    };
  }, [isDue, wanted, show, warn, attempt]);
}
