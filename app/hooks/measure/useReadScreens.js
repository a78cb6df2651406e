import { useMemo } from "react";

import { memoized } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { quickReadings } from "../../utils/measure/quickReadings.js";
import { DEVICE } from "../board/useTrace.js";

/** `await readScreens(scheme)` gives its final readings, for a file or a picture. */
export function useReadScreens() {
  const { compute } = useServices();
  const { notify } = useMessages();
  return useMemo(() => {
    const readSlowly = memoized((elements) => {
      notify(t("measure:measuring"));
      return compute.run("readScreens", { elements });
    });
    return async ({ elements }) => quickReadings(elements, DEVICE) ?? readSlowly(elements);
  }, [compute, notify]);
}
