import { TextInput } from "react-native";

export const keyboard = {
  isTyping: () => Boolean(TextInput.State.currentlyFocusedInput()),
  // React Native reports no keys outside a text input.
  onKey: () => () => {},
};
