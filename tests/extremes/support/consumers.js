import { spotsOf } from "../../../modules/imaging/index.js";
import { JOB_USERS } from "./jobs.js";
import { TOOLS } from "./tools.js";

/**
 * Everything in the app that takes a scheme. Each is `(scheme) => generator`, which yields wherever the
 * app would let a touch in, along with anything that a user would be shown.
 */
export const APP_CONSUMERS = { ...TOOLS, ...JOB_USERS };

/** With what only scripts call, which has no need to pause. */
export const CONSUMERS = {
  ...APP_CONSUMERS,
  *spots({ elements }) {
    yield spotsOf(elements);
  },
};
