export { default as ContinueCard } from "../../components/course/ContinueCard.jsx";
export { default as LessonMatches } from "../../components/course/LessonMatches.jsx";
export { default as PuzzleScreen } from "../PuzzleScreen.jsx";
export { default as PuzzlesScreen } from "../PuzzlesScreen.jsx";
export { default as CourseScreen } from "./CourseScreen.jsx";
export { default as LessonScreen } from "./LessonScreen.jsx";
export { default as PracticeScreen } from "./PracticeScreen.jsx";
export {
  AnswersScreen,
  ArrivalScreen,
  BundledTaskScreen,
  NewTaskScreen,
  TaskScreen,
  TasksScreen,
  TryTaskScreen,
} from "../tasks/index.js";
export { PresentLessonScreen, PresentScreen, WorksheetScreen } from "../teaching/index.js";
