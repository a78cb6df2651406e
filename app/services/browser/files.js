import { pickDocument } from "../pickDocument.js";
import { safeFileName } from "../safeFileName.js";

// Safari reads the address only after its user has agreed to the download.
const DOWNLOAD_LIFETIME_MS = 60_000;

export const files = {
  pick: async (type) => (await pickDocument(type))?.file ?? null,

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
    const content = text ?? Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const anchor = document.createElement("a");
    anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    anchor.download = safeFileName(name);
    anchor.click();
    setTimeout(() => URL.revokeObjectURL(anchor.href), DOWNLOAD_LIFETIME_MS);
  },
};
