import { pickDocument } from "../pickDocument.js";
import { safeFileName } from "../safeFileName.js";

// Safari reads the address only after its user has agreed to the download.
const DOWNLOAD_LIFETIME_MS = 60_000;

export const files = {
  pick: async () => (await pickDocument())?.file ?? null,

  async share({ name, mimeType, text, base64 }) {
    const content = text ?? Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const anchor = document.createElement("a");
    anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    anchor.download = safeFileName(name);
    anchor.click();
    setTimeout(() => URL.revokeObjectURL(anchor.href), DOWNLOAD_LIFETIME_MS);
  },
};
