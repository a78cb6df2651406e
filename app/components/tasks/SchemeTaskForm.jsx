import { useMemo } from "react";

import { useComputed } from "../../hooks/compute/useComputed.js";
import { useTaskForm } from "../../hooks/tasks/useTaskForm.js";
import { useSetting } from "../../hooks/useSetting.js";
import Loading from "../Loading.jsx";
import Proposals from "./Proposals.jsx";
import TaskForm from "./TaskForm.jsx";
import TaskOptions from "./TaskOptions.jsx";

/** The questions that a scheme can ask, and the choices that change them. */
export default function SchemeTaskForm({ scheme }) {
  const form = useTaskForm(scheme.id);
  const { edits, change } = form;
  const { movable, hidden, varied } = edits;
  const [signConvention] = useSetting("signConvention");
  const wanted = useMemo(
    () => ({ scheme, movable, hidden, varied, signConvention }),
    [scheme, movable, hidden, varied, signConvention],
  );
  const { value: plan, isFinal } = useComputed("planTask", wanted);
  return (
    <TaskForm name={scheme.name} cover={scheme} source={isFinal ? plan : null} form={form}>
      {(task) =>
        plan ? (
          <>
            <Proposals proposals={plan.proposals} edits={edits} onChange={change} />
            <TaskOptions {...{ plan, task, edits }} onChange={change} />
          </>
        ) : (
          <Loading />
        )
      }
    </TaskForm>
  );
}
