import { createContext, useContext, useEffect, useId, useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useOnceSteady } from "../hooks/useOnceSteady.js";
import { MOTION } from "../theme.js";

const SendContext = createContext(null);
const ShownContext = createContext(null);
const AnnouncementContext = createContext("");
const NOTHING = { notice: null, problems: [], question: null };

export function MessagesProvider({ children }) {
  const [notice, setNotice] = useState(null);
  const [problems, setProblems] = useState([]);
  const [questions, setQuestions] = useState([]);
  const [announcement, setAnnouncement] = useState("");
  const [hosts, setHosts] = useState([]);

  useOnceSteady(notice, MOTION.noticeMs, () => setNotice(null));

  const send = useMemo(
    () => ({
      notify(text) {
        setNotice({ text });
        AccessibilityInfo.announceForAccessibility(text);
      },
      endNotice: () => setNotice(null),
      warn(text, action) {
        const isSame = (other) => other.text === text;
        const dismiss = () => setProblems((all) => all.filter((other) => !isSame(other)));
        const problem = { text, action, dismiss };
        // One that is repeated keeps its place, so that no button moves from under a finger.
        setProblems((all) =>
          all.some(isSame)
            ? all.map((other) => (isSame(other) ? problem : other))
            : [...all, problem],
        );
        AccessibilityInfo.announceForAccessibility(text);
        return dismiss;
      },
      ask: (question) =>
        new Promise((resolve) => {
          const answer = (value) => {
            setQuestions((all) => all.filter((other) => other.answer !== answer));
            resolve(value);
          };
          setQuestions((all) => [...all, { ...question, answer }]);
        }),
      announce(text) {
        setAnnouncement(text);
        AccessibilityInfo.announceForAccessibility(text);
      },
    }),
    [],
  );
  const shown = useMemo(
    () => ({ notice, problems, question: questions[0], topHost: hosts.at(-1), setHosts }),
    [notice, problems, questions, hosts],
  );

  return (
    <SendContext value={send}>
      <ShownContext value={shown}>
        <AnnouncementContext value={announcement}>{children}</AnnouncementContext>
      </ShownContext>
    </SendContext>
  );
}

/**
 * Ways to tell the user something. The functions never change.
 *   notify(text)                   a few words, shown briefly in place of the bar's title
 *   endNotice()                    takes those away early
 *   warn(text, {label, onPress}?)  stays until dismissed; returns a function that dismisses it
 *   ask({title, message, choices: [{label, value, kind}]})  the chosen value, or null if closed
 *   announce(text)                 for screen readers alone
 */
export const useMessages = () => useContext(SendContext);

export const useAnnouncement = () => useContext(AnnouncementContext);

/** The messages for a screen or sheet to show. Only the last to come to the front gets any. */
export function useShownMessages(inFront) {
  const id = useId();
  const shown = useContext(ShownContext);
  const { setHosts } = shown;
  useEffect(() => {
    if (!inFront) return undefined;
    setHosts((all) => [...all, id]);
    return () => setHosts((all) => all.filter((other) => other !== id));
  }, [id, inFront, setHosts]);
  return inFront && shown.topHost === id ? shown : NOTHING;
}
