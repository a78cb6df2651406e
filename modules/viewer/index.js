// The app's side of the 3D view. The page itself starts at page/main.js and is bundled by
// scripts/buildViewer.js; nothing here imports three.js, which would put it in the app's script.

export { canShowIn3D, fallbackNote } from "./availability.js";
export { createConnection, DEADLINES, failureOf } from "./connection.js";
export { embedCode, hostedPage, VIEWER_FILE, viewerAddress, viewerFile } from "./embed.js";
export { exportBoard, PICTURE_SIZE, pngFile } from "./pictures.js";
