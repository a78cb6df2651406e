import { PhrasedError, say, t } from "../../modules/text/index.js";

/** Why a change to what is stored failed, as a sentence. */
export const reasonFor = (error) =>
  error instanceof PhrasedError ? say(error.phrase) : t("library:problems.storageFull");
