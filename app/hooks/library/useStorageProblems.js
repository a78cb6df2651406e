import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useMessages } from "../../context/MessagesContext.jsx";
import { problemsShown } from "../../store/persistence/problemsSlice.js";

/** Shows the reads and writes that failed in the background. */
export function useStorageProblems() {
  const dispatch = useDispatch();
  const { warn } = useMessages();
  const problems = useSelector((state) => state.storageProblems);
  useEffect(() => {
    if (problems.length === 0) return;
    for (const problem of problems) warn(problem);
    dispatch(problemsShown(problems));
  }, [dispatch, problems, warn]);
}
