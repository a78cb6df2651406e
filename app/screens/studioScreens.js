export { default as EditorScreen } from "./EditorScreen.jsx";
export { default as ExampleScreen } from "./ExampleScreen.jsx";
export { default as ViewerScreen } from "./ViewerScreen.jsx";
