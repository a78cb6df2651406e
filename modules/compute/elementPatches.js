// A drag starts jobs on much the same elements many times a second. So an element that was in the last
// job's `elements` crosses to the other thread as its index there. The thread keeps it frozen, which
// also lets the tracer use its surfaces again.
import { deepFrozen } from "../basics/index.js";

/** A function that shortens each "start" message for one thread, in the order that they are sent. */
export function createPatcher() {
  let indices = new Map();
  return function patched(message) {
    const elements = message.input?.elements;
    if (!elements) return message;
    const patch = elements.map((element) => indices.get(element) ?? element);
    indices = new Map(elements.map((element, index) => [element, index]));
    return { ...message, input: { ...message.input, elements: null }, patch };
  };
}

/** A function that gives such a message's whole input, or null if it was meant for an earlier thread. */
export function createMender() {
  let last = [];
  return function inputOf({ input, patch }) {
    const elements = patch.map((it) => (typeof it === "number" ? last[it] : deepFrozen(it)));
    if (elements.includes(undefined)) return null;
    last = elements;
    return { ...input, elements };
  };
}
