// Every change to the saved schemes. Each settles only once storage has, and rejects if it failed.
import { readScheme, SCHEME_NAME } from "../../../modules/scheme/index.js";
import { phrase, PhrasedError } from "../../../modules/text/index.js";
import { copyName, firstName, untitledName } from "./names.js";
import { sameContent, savedSchemes, selectLibrary } from "./savedSchemes.js";

export function asNewScheme(scheme, id) {
  const now = new Date().toISOString();
  return { ...scheme, id, createdAt: now, updatedAt: now, previewPng: "" };
}

// `updatedAt` tells one version from the next, so it moves on even when the clock has not.
function asNextVersion(scheme) {
  const time = Math.max(Date.now(), Date.parse(scheme.updatedAt) + 1);
  return { ...scheme, updatedAt: new Date(time).toISOString() };
}

function dropPreview(previews, { previewPng }) {
  // One that stays behind is only a file in a cache.
  if (previewPng) previews?.remove(previewPng).catch(() => {});
}

/**
 * Saves the scheme that `latest()` gives when its turn comes, and gives `{scheme, isCopy}`. It is
 * saved as a copy if another tab has saved other content under its id meanwhile.
 */
export const saveScheme =
  (latest) =>
  async (dispatch, getState, { newId, previews }) => {
    function decide(old) {
      const [scheme, library] = [latest(), selectLibrary(getState())];
      if (!old) return asNextVersion({ ...scheme, name: firstName(scheme.name, library) });
      const saved = savedSchemes.contentOf(old).item;
      if (saved && sameContent(saved, readScheme(scheme).scheme)) {
        return { ...scheme, updatedAt: saved.updatedAt };
      }
      if (!old.updatedAt || old.updatedAt === scheme.updatedAt) return asNextVersion(scheme);
      const name = scheme.name === old.name ? copyName(scheme.name, library) : scheme.name;
      return asNewScheme({ ...scheme, name }, newId());
    }

    const { id } = latest();
    const { old, item: scheme } = await dispatch(savedSchemes.change(id, decide));
    const isCopy = scheme.id !== id;
    if (old && !isCopy && old.updatedAt !== scheme.updatedAt) dropPreview(previews, old);
    return { scheme, isCopy };
  };

export const renameScheme = (id, name) =>
  savedSchemes.change(id, (old) => {
    if (!old) throw new PhrasedError(phrase("library:problems.deleted"));
    const { item, problem } = savedSchemes.contentOf(old);
    if (problem) throw new PhrasedError(problem);
    return { ...item, name };
  });

export const deleteScheme =
  (entry) =>
  async (dispatch, _, { previews }) => {
    await dispatch(savedSchemes.remove([entry.id]));
    dropPreview(previews, entry);
  };

const addScheme =
  (scheme, nameAmong) =>
  async (dispatch, getState, { newId }) => {
    const id = newId();
    const named = () => asNewScheme({ ...scheme, name: nameAmong(selectLibrary(getState())) }, id);
    return (await dispatch(savedSchemes.change(id, named))).item;
  };

export const duplicateScheme = (scheme) =>
  addScheme(scheme, (library) => copyName(scheme.name, library));

export const importScheme = (scheme) =>
  addScheme(scheme, scheme.name === SCHEME_NAME.fallback ? untitledName : () => scheme.name);
