import worksheet from "../text/en/worksheet.json" with { type: "json" };
import { addTopics } from "../text/index.js";

addTopics({ worksheet });
