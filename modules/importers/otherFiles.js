import { SchemeError } from "../scheme/index.js";
import { phrase } from "../text/index.js";

// Files that are easily chosen by mistake, told by how they start or else by their name.
const OTHER_FILES = [
  {
    id: "picture",
    start: /^(?:\uFFFDPNG|GIF8|RIFF[^]{1,4}WEBP|[^]{3,6}(?:JFIF|Exif)\0|[^]{4}ftyp(?:hei|avif))/,
  },
  { id: "drawing", start: /^\s*(?:<[?!][^>]*>\s*)*<svg\b/ },
  { id: "pdf", start: /^%PDF/ },
  { id: "archive", start: /^PK[^]{2,8}\0/ },
  { id: "richText", start: /^\{\\rtf/ },
  { id: "codeV", name: /\.seq$/i },
  { id: "oslo", name: /\.len$/i },
  { id: "rayOpticsModel", name: /\.roa$/i },
  { id: "zemaxArchive", name: /\.(?:zar|zos)$/i },
  { id: "zemaxCompanion", name: /\.(?:zda|ses)$/i, start: /^System\/Prescription Data/ },
  { id: "notText", start: /\0/ },
];

/** Refuses a file that no importer reads, and says what it is. `start` is its first text. */
export function refuseOtherFile(start, fileName) {
  const other = OTHER_FILES.find((file) => file.start?.test(start) || file.name?.test(fileName));
  if (other) throw new SchemeError(phrase(`importing:otherFiles.${other.id}`));
}
