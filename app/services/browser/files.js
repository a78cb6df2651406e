import { fromBase64 } from "@exodus/bytes/base64.js";

import { pickDocuments } from "../pickDocuments.js";
import { safeFileName } from "../safeFileName.js";
import { listen } from "./listen.js";

// Safari reads the address only after its user has agreed to the download.
const DOWNLOAD_LIFETIME_MS = 60_000;

// eslint-disable-next-line no-restricted-syntax -- the browser's own name for the type
const carriesFiles = (event) => event.dataTransfer?.types.includes("Files");

export const files = {
  onDrop({ onHover, onFiles }) {
    // Each element that the pointer crosses sends its own pair of events.
    let depth = 0;
    const hover = (change) => (event) =>
      carriesFiles(event) && onHover((depth = Math.max(0, depth + change)) > 0);
    const stops = [
      listen("dragenter", hover(1)),
      listen("dragleave", hover(-1)),
      listen("dragover", (event) => carriesFiles(event) && event.preventDefault()),
      listen("drop", (event) => {
        if (!carriesFiles(event)) return;
        event.preventDefault();
        hover(-depth)(event);
        onFiles([...event.dataTransfer.files]);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  },

  pick: async (type) => (await pickDocuments({ type }))[0]?.file ?? null,
  pickSeveral: async () => (await pickDocuments({ multiple: true })).map(({ file }) => file),

  async scalePicture(file, sizesFor) {
    const whole = await createImageBitmap(file);
    const jpegs = sizesFor(whole).map(({ width, height }) => {
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      const context = Object.assign(canvas.getContext("2d"), {
        fillStyle: "white",
        imageSmoothingQuality: "high",
      });
      context.fillRect(0, 0, width, height);
      context.drawImage(whole, 0, 0, width, height);
      return canvas.toDataURL("image/jpeg", 0.9).split(",")[1];
    });
    whole.close();
    return jpegs;
  },

  async share({ name, mimeType, text, base64 }) {
    const content = text ?? fromBase64(base64);
    const anchor = document.createElement("a");
    anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    anchor.download = safeFileName(name);
    anchor.click();
    setTimeout(() => URL.revokeObjectURL(anchor.href), DOWNLOAD_LIFETIME_MS);
  },
};
