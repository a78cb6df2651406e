import AsyncStorage from "@react-native-async-storage/async-storage";

export const storage = {
  ...AsyncStorage,
  // A phone runs one copy of the app, so nothing else writes.
  onOutsideChange: () => () => {},
};
