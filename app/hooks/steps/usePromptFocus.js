import { useEffect, useEffectEvent, useRef } from "react";
import { Platform } from "react-native";

import { sayPlainly } from "../../../modules/steps/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";

/** Takes the keyboard and a screen reader to each new step's prompt. Gives the ref for it. */
export function usePromptFocus(step, words) {
  const { announce } = useMessages();
  const prompt = useRef(null);
  const turnToPrompt = useEffectEvent(() => {
    if (Platform.OS === "web") prompt.current.focus({ preventScroll: true });
    else announce(sayPlainly(step.prompt, words.before));
  });
  useEffect(() => turnToPrompt(), [step]);
  return prompt;
}
