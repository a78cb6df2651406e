import AsyncStorage from "@react-native-async-storage/async-storage";

import { createKeyValueStorage } from "../keyValueStorage.js";

export const storage = createKeyValueStorage(AsyncStorage);
