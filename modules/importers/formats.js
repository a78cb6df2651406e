// The files of other programs, told by what they hold. Each reader is loaded when it is first needed.
import { checkFileSize, parseJson, SchemeError } from "../scheme/index.js";
import { phrase } from "../text/index.js";
import { refusal } from "./problems.js";

const notLoaded = (cause) => {
  throw new SchemeError(phrase("importing:failures.notLoaded"), { cause });
};

export const loadLenses = () => import("./lenses/index.js").catch(notLoaded);
const loadScenes = () => import("./rayOptics/index.js").catch(notLoaded);

// Every LZMA stream that a link holds starts with the same bytes.
const SCENE_LINK = /(?:#|%23)(XQAA[\w\s>\\-]*)/;
const GALLERY_LINK = /^\s*\S*ray-optics\/(?:[\w-]+\/)?(?:gallery|simulator)\S*\s*$/;

const isJson = (text) => /^\s*\{/.test(text);

function sceneIn(text) {
  if (!isJson(text) || !/"objs"\s*:\s*\[/.test(text)) return null;
  checkFileSize(text.length, { mayBeBackup: false });
  const data = parseJson(text);
  return Array.isArray(data.objs) && !data.elements ? data : null;
}

/** `find` gives what `read` takes, or nothing. A lens file's words are only names, in any encoding. */
const FORMATS = [
  {
    id: "zemax",
    find: (text, fileName) =>
      !isJson(text) &&
      (/^[ \t]*SURF[ \t]+0\b/im.test(text) || (/\.zmx$/i.test(fileName) && text.trim())) &&
      text,
    read: async (...input) => (await loadLenses()).readZemax(...input),
  },
  {
    id: "opticalBench",
    find: (text) =>
      !isJson(text) && /^[ \t"]*\[(?:lens data|variable distances)\]/im.test(text) && text,
    read: async (...input) => (await loadLenses()).readOpticalBench(...input),
  },
  {
    id: "rayOptics",
    needsExactText: true,
    find: sceneIn,
    read: async (...input) => (await loadScenes()).readScene(...input),
  },
  {
    id: "rayOptics",
    find: (text) => !isJson(text) && SCENE_LINK.exec(text)?.[1].replace(/[^\w-]/g, ""),
    read: async (...input) => (await loadScenes()).readLink(...input),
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
