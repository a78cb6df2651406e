import { View } from "react-native";

import { withLongTexts } from "../../../modules/text/index.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import Loading from "../Loading.jsx";
import useStyles from "./notes.styles.js";

export const loadNotes = () => withLongTexts(["notes"], import("./index.js"));

/** The component that index.js exports `as`, fetched when it is first shown. */
export default function LazyNote({ as, ...props }) {
  const styles = useStyles();
  const { loaded, retry } = useLoaded(loadNotes);
  const Loaded = loaded?.[as];
  return (
    <View style={styles.panel}>{Loaded ? <Loaded {...props} /> : <Loading retry={retry} />}</View>
  );
}
