import { useDispatch } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { reasonFor } from "../../utils/library/storageFailure.js";

/** `await remove(what, action, name)` asks first, and is true once the action has been done. */
export function useDeleting() {
  const dispatch = useDispatch();
  const { ask, warn } = useMessages();
  return async (what, action, name) => {
    const isConfirmed = await ask({
      title: t(`tasks:deleting.${what}.title`),
      message: t(`tasks:deleting.${what}.message`, { name }),
      choices: [
        { label: t("common:cancel") },
        { label: t("common:delete"), value: true, kind: "danger" },
      ],
    });
    try {
      if (isConfirmed) await dispatch(action);
      return isConfirmed;
    } catch (error) {
      warn(t("library:changes.delete.failed", { reason: reasonFor(error) }));
      return false;
    }
  };
}
