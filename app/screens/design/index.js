// Lens design and its words, which are fetched when it is first opened.
import design from "../../../modules/text/en/design.json" with { type: "json" };
import { addTopics } from "../../../modules/text/index.js";

addTopics({ design });

export { default as LensDesignScreen } from "./LensDesignScreen.jsx";
