// A scheme as a question page and an answer page, at a true scale. The app reaches it only as jobs.
//
//   const sheet = runToEnd(makeWorksheet({scheme, paper: "a4"}));
//   printableOf(sheet, ["question", "answer"]).html
import "./words.js";

export { makeWorksheet } from "./makeWorksheet.js";
export { printableOf } from "./printable.js";
