// Everything that outlasts the app. Loading, writing, other tabs, backups and Reset progress all
// follow from these two lists; see docs/contributing/storage.md.
import { storedAnswers } from "./answersSlice.js";
import { storedLessons, storedPractice } from "./courseSlices.js";
import { savedSchemes } from "./library/savedSchemes.js";
import { storedDrafts } from "./openScheme/draftsSlice.js";
import { storedOwnPicture } from "./ownPictureSlice.js";
import { storedProgress } from "./progressSlice.js";
import { storedSettings } from "./settingsSlice.js";
import { savedClasses, savedTasks, storedWork } from "./taskStores.js";
import { storedWorksheets } from "./worksheetsSlice.js";

export const RECORDS = [
  storedProgress,
  storedAnswers,
  storedLessons,
  storedPractice,
  storedWork,
  storedSettings,
  storedWorksheets,
  storedDrafts,
  storedOwnPicture,
];

export const COLLECTIONS = [savedSchemes, savedTasks, savedClasses];
