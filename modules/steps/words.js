import steps from "../text/en/steps.json" with { type: "json" };
import { addTopics } from "../text/index.js";

addTopics({ steps });
