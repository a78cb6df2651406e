// A key in quotes, as far as the first id that is put into it.
const KEY = /["'`](\w+:[\w.-]*)/g;

function kept(messages, at, starts) {
  const entries = Object.entries(messages).flatMap(([name, value]) => {
    const key = at + name;
    if (starts.some((start) => key.startsWith(start))) return [[name, value]];
    const inside = starts.filter((start) => start.startsWith(`${key}.`));
    return inside.length > 0 ? [[name, kept(value, `${key}.`, inside)]] : [];
  });
  return Object.fromEntries(entries);
}

/** The messages of a catalogue whose keys a script holds, by topic, as JSON. */
export function messagesUsedBy(script, { files }) {
  const starts = [...new Set(Array.from(script.matchAll(KEY), ([, start]) => start))];
  const topics = files
    .filter(({ part }) => part === "main")
    .map(({ topic, messages }) => [topic, kept(messages, `${topic}:`, starts)]);
  return JSON.stringify(Object.fromEntries(topics.filter(([, used]) => Object.keys(used).length)));
}
