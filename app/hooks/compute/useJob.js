import { useCallback, useRef, useState } from "react";

import { useServices } from "../../context/ServicesContext.js";
import { useOnUnmount } from "../useOnUnmount.js";

const IDLE = { isRunning: false, progress: undefined };

/**
 * A job that the user starts. `start(input)` promises its result. That promise never settles after
 * `cancel()`, another start, or unmounting.
 */
export function useJob(name) {
  const { compute } = useServices();
  const [state, setState] = useState(IDLE);
  const running = useRef(null);
  useOnUnmount(() => running.current?.abort());

  const cancel = useCallback(() => {
    running.current?.abort();
    setState(IDLE);
  }, []);

  const start = useCallback(
    (input) => {
      running.current?.abort();
      running.current = new AbortController();
      const onProgress = (progress) => setState({ isRunning: true, progress });
      onProgress();
      const { signal } = running.current;
      return compute.run(name, input, { signal, onProgress }).finally(() => setState(IDLE));
    },
    [compute, name],
  );

  return { ...state, start, cancel };
}
