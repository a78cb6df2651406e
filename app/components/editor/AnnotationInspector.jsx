import { ScrollView } from "react-native";

import AnnotationFields from "../measure/AnnotationFields.jsx";
import useStyles from "./inspector.styles.js";

export default function AnnotationInspector({ annotation }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.fields}
    >
      <AnnotationFields key={annotation.id} annotation={annotation} />
    </ScrollView>
  );
}
