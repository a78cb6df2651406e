// It brings the words of tasks and steps. A named import would run only when its name is first used.
import "../../../modules/tasks/index.js";

export { default as AnswersScreen } from "./AnswersScreen.jsx";
export { default as ArrivalScreen } from "./ArrivalScreen.jsx";
export { default as BundledTaskScreen } from "./BundledTaskScreen.jsx";
export { default as NewTaskScreen } from "./NewTaskScreen.jsx";
export { default as TaskScreen } from "./TaskScreen.jsx";
export { default as TasksScreen } from "./TasksScreen.jsx";
export { default as TryTaskScreen } from "./TryTaskScreen.jsx";
