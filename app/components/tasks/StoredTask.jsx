import { useSelector } from "react-redux";

import { say, t } from "../../../modules/text/index.js";
import { savedTasks } from "../../store/taskStores.js";
import DeadEnd from "../DeadEnd.jsx";
import LoadingScreen from "../LoadingScreen.jsx";

export const Opening = () => <LoadingScreen name="task" />;

/** Stands in for a task that has a `problem`, or that is not there. */
export const NoTask = ({ problem }) =>
  problem ? (
    <DeadEnd icon="alert-outline" title={t("tasks:opening.failed")} message={say(problem)} />
  ) : (
    <DeadEnd title={t("tasks:opening.missing")} message={t("tasks:opening.missingMessage")} />
  );

/** Gives `children` the `{task, isOwn}` with an id, or else one that is `unstored`. */
export default function StoredTask({ id, unstored, children }) {
  const status = useSelector(savedTasks.selectStatus);
  const entry = useSelector((state) => savedTasks.selectEntries(state)[id]);
  const { item = unstored && { task: unstored }, problem } = entry
    ? savedTasks.contentOf(entry)
    : {};
  if (item) return children(item);
  return status === "loading" ? <Opening /> : <NoTask problem={problem} />;
}
