// Everything that outlasts the app. Loading, writing, other tabs, backups and Reset progress all
// follow from these two lists; see docs/contributing/storage.md.
import { storedAnswers } from "./answersSlice.js";
import { storedLessons, storedPractice, storedRounds } from "./courseSlices.js";
import { savedSchemes } from "./library/savedSchemes.js";
import { storedDrafts } from "./openScheme/draftsSlice.js";
import { storedOwnPicture } from "./ownPictureSlice.js";
import { storedProgress } from "./progressSlice.js";
import { storedSettings } from "./settingsSlice.js";
import { savedClasses, savedTasks, storedWork } from "./taskStores.js";
import { storedTaskForms, storedWorksheets } from "./teachingSlices.js";

export const RECORDS = [
  storedProgress,
  storedAnswers,
  storedLessons,
  storedPractice,
  storedRounds,
  storedWork,
  storedSettings,
  storedWorksheets,
  storedTaskForms,
  storedDrafts,
  storedOwnPicture,
];

export const COLLECTIONS = [savedSchemes, savedTasks, savedClasses];
