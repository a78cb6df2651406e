// Heavy work, away from the thread that draws. jobs.js names the jobs, and
// docs/contributing/screens.md has the rules.
//
//   createCompute({connect, loadJobs}).run(name, input, {signal, onProgress}) → a promise of the result
//   followJob(compute, name, onChange) → {update(input), stop()}, for input that keeps changing
//
// Only phones need textBridge.js. It is left out here, to stay out of the site's first download.

export { createCompute } from "./createCompute.js";
export { followJob } from "./followJob.js";
