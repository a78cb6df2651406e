import { useMemo, useState } from "react";

import { useComputed } from "../../hooks/compute/useComputed.js";
import Loading from "../Loading.jsx";
import Proposals from "./Proposals.jsx";
import TaskForm from "./TaskForm.jsx";
import TaskOptions from "./TaskOptions.jsx";

/** The questions that a scheme can ask, and the choices that change them. */
export default function SchemeTaskForm({ scheme }) {
  const [choices, setChoices] = useState({ hidden: [] });
  const [edits, setEdits] = useState({ ticks: {}, prompts: {} });
  const wanted = useMemo(() => ({ scheme, ...choices }), [scheme, choices]);
  const { value: plan, isFinal } = useComputed("planTask", wanted);
  return (
    <TaskForm name={scheme.name} cover={scheme} source={isFinal ? plan : null} edits={edits}>
      {(task) =>
        plan ? (
          <>
            <Proposals proposals={plan.proposals} edits={edits} onChange={setEdits} />
            <TaskOptions {...{ plan, task, choices }} onChange={setChoices} />
          </>
        ) : (
          <Loading />
        )
      }
    </TaskForm>
  );
}
