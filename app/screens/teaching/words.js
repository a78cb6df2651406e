import present from "../../../modules/text/en/present.json" with { type: "json" };
import { addTopics } from "../../../modules/text/index.js";

addTopics({ present });
