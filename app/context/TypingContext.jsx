import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { Keyboard } from "react-native";

import { useLatest } from "../hooks/useLatest.js";
import { createTyping } from "../utils/fields/createTyping.js";

const TypingContext = createContext(null);

export function TypingProvider({ children }) {
  const [typing] = useState(() => createTyping({ leaveField: () => Keyboard.dismiss() }));
  const hasWaiting = useSyncExternalStore(typing.subscribe, typing.hasWaiting);
  useEffect(() => {
    if (hasWaiting) typing.runWaiting();
  }, [hasWaiting, typing]);
  return <TypingContext value={typing}>{children}</TypingContext>;
}

/** The numbers being typed; see createTyping. */
export const useTyping = () => useContext(TypingContext);

export function useIsNumberPending() {
  const { subscribe, isPending } = useTyping();
  return useSyncExternalStore(subscribe, isPending);
}

/**
 * `action`, made to settle a number being typed first. It then sees props that hold the number, or
 * does not run because the number was refused. The function never changes.
 */
export function useAfterTyping(action) {
  const typing = useTyping();
  const getAction = useLatest(action);
  return useCallback((...args) => typing.after(() => getAction()(...args)), [getAction, typing]);
}
