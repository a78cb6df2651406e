import translations from "../../build/languages/index.js";
import { ENGLISH } from "../../modules/text/index.js";

/** Every Language of modules/text. The build lists them, and their words load when needed. */
export const languages = [ENGLISH, ...translations];
