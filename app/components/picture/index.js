// What LazyPicture loads. Nothing else imports these.
export { default as Inset } from "./PictureInset.jsx";
export { default as Stage } from "./PictureStage.jsx";
