// A table of readings, and the graph of one column against another. docs/reference/definitions.md has the rules.
export { fitLine } from "./fit.js";
export { axisName, formsOf, graphOf, withUnit } from "./graph.js";
export { headingsOf } from "./headings.js";
export { plotOf } from "./plot.js";
export { likeliestSetting } from "./settings.js";
export {
  columnOf,
  readingFor,
  readyTable,
  recordRow,
  resultsToCsv,
  rowProblem,
  withColumn,
  withoutColumn,
  withoutRow,
  withRow,
} from "./table.js";
