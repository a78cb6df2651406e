// A table of readings, and the graph of one column against another. docs/results.md has the rules.
export { fitLine } from "./fit.js";
export { axisName, formsOf, graphOf, withUnit } from "./graph.js";
