import { t } from "../../modules/text/index.js";
import { useMessages } from "../context/MessagesContext.jsx";

/** `await confirm({title, message, action, cancel})` asks before something is lost for good. */
export function useConfirm() {
  const { ask } = useMessages();
  return ({ action = t("common:delete"), cancel = t("common:cancel"), ...question }) =>
    ask({
      ...question,
      choices: [{ label: cancel }, { label: action, value: true, kind: "danger" }],
    });
}
