import AsyncStorage from "@react-native-async-storage/async-storage";

import { listen } from "./listen.js";

export const storage = {
  ...AsyncStorage,
  onOutsideChange: (listener) => listen("storage", ({ key }) => listener(key)),
};
