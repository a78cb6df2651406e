import { Inter_500Medium_Italic } from "@expo-google-fonts/inter/500Medium_Italic";
import { useFonts } from "expo-font";
import Markdown, { MarkdownIt } from "react-native-markdown-display";

import { FONTS } from "../../theme.js";
import SectionLabel from "../SectionLabel.jsx";
import useStyles from "./Note.styles.js";

// The typographer would turn "(c)" and "(r)" into symbols.
const PARSER = MarkdownIt({ typographer: false });

// A line must not break between the two.
const NUMBER_BEFORE_UNIT = /(\d) (?=(mm|nm|µm|cm|m)\b)/g;

const plainText = (node) => node.content || node.children.map(plainText).join("");

const RULES = {
  heading2: (node, children, parents, styles) => (
    <SectionLabel key={node.key} style={styles.label}>
      {plainText(node)}
    </SectionLabel>
  ),
};

export default function Note({ markdown }) {
  const styles = useStyles();
  // Phones cannot slant a loaded font, so italics are a family of their own. Only notes need it.
  const [hasItalics] = useFonts({ [FONTS.italic]: Inter_500Medium_Italic });
  const em = hasItalics ? { ...styles.em, fontFamily: FONTS.italic } : styles.em;
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={{ ...styles, em }}>
      {markdown.replace(NUMBER_BEFORE_UNIT, "$1\u00a0")}
    </Markdown>
  );
}
