import "./words.js";

export { default as PresentLessonScreen } from "./PresentLessonScreen.jsx";
export { default as PresentScreen } from "./PresentScreen.jsx";
export { default as WorksheetScreen } from "./WorksheetScreen.jsx";
