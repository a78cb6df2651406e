// All that the first download leaves out: every screen with a board, and their gesture libraries.
// It is one script, since Expo moves what two lazy scripts share into the first download. Each part
// runs when it is first asked for.
export const gestures = () => require("react-native-gesture-handler");
export const animation = () => require("react-native-reanimated");
export const studio = () => require("./screens/studioScreens.js");
export const lessons = () => require("./content/course/index.js");
export const course = () => require("./screens/course/index.js");
export const design = () => require("./screens/design/index.js");
export const jobs = () => require("../modules/compute/jobs.js").JOBS;
