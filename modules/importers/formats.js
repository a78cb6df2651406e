// The files of other programs, told by what they hold.
import { checkFileSize, parseJson } from "../scheme/index.js";
import { readOpticalBench } from "./lenses/readOpticalBench.js";
import { readZemax } from "./lenses/readZemax.js";
import { refusal } from "./problems.js";
import { readLink } from "./rayOptics/link.js";
import { readScene } from "./rayOptics/readScene.js";

// Every LZMA stream that a link holds starts with the same bytes.
const SCENE_LINK = /(?:#|%23)(XQAA[\w\s>\\-]*)/;
const GALLERY_LINK = /^\s*\S*ray-optics\/(?:[\w-]+\/)?(?:gallery|simulator)\S*\s*$/;

const isJson = (text) => /^\s*\{/.test(text);

function isZemax(text, fileName) {
  if (/\.zmx$/i.test(fileName)) return !isJson(text) && text.trim() !== "";
  return /^\s*[A-Z]{4}\s/.test(text) && /^[ \t]*SURF[ \t]+0\b/m.test(text);
}

function sceneIn(text) {
  if (!/"objs"\s*:\s*\[/.test(text)) return null;
  checkFileSize(text.length, { mayBeBackup: false });
  const data = parseJson(text);
  return Array.isArray(data.objs) && !data.elements ? data : null;
}

/** `find` gives what `read` takes, or nothing. A lens file's words are only names, in any encoding. */
const FORMATS = [
  {
    id: "zemax",
    find: (text, fileName) => isZemax(text, fileName) && text,
    read: readZemax,
  },
  {
    id: "opticalBench",
    find: (text) =>
      !isJson(text) && /^[ \t"]*\[(?:lens data|variable distances)\]/im.test(text) && text,
    read: readOpticalBench,
  },
  {
    id: "rayOptics",
    needsExactText: true,
    find: sceneIn,
    read: readScene,
  },
  {
    id: "rayOptics",
    find: (text) => !isJson(text) && SCENE_LINK.exec(text)?.[1].replace(/[^\w-]/g, ""),
    read: readLink,
  },
];

/** `{id, content, read, needsExactText}` if a text is another program's, or null. */
export function otherFormatOf(text, fileName) {
  for (const format of FORMATS) {
    const content = format.find(text, fileName);
    if (!content) continue;
    checkFileSize(text.length, { mayBeBackup: false });
    return { ...format, content };
  }
  if (text.length < 500 && GALLERY_LINK.test(text)) throw refusal("scene.galleryLink");
  return null;
}
