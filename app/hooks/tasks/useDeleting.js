import { useDispatch } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { reasonFor } from "../../utils/reasonFor.js";
import { useConfirm } from "../useConfirm.js";

/** `await remove(what, action, name)` asks first, and is true once the action has been done. */
export function useDeleting() {
  const dispatch = useDispatch();
  const { warn } = useMessages();
  const confirm = useConfirm();
  return async (what, action, name) => {
    const isConfirmed = await confirm({
      title: t(`tasks:deleting.${what}.title`),
      message: t(`tasks:deleting.${what}.message`, { name }),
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
