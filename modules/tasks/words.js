import tasks from "../text/en/tasks.json" with { type: "json" };
import { addTopics, say } from "../text/index.js";

addTopics({ tasks });

/** Data with each of its phrases said. A task holds plain words, which its teacher may change. */
export const worded = (data) =>
  JSON.parse(JSON.stringify(data, (_, value) => (value?.key ? say(value) : value)));
