import { Inter_500Medium_Italic } from "@expo-google-fonts/inter/500Medium_Italic";
import { useFonts } from "expo-font";
import { View } from "react-native";
import Markdown, { MarkdownIt } from "react-native-markdown-display";

import { useTheme } from "../../context/ThemeContext.jsx";
import { FONTS } from "../../theme.js";
import Text from "../Text.jsx";
import useStyles from "./Note.styles.js";

// The typographer would turn "(c)" and "(r)" into symbols.
const PARSER = MarkdownIt({ typographer: false });

// A paragraph that is all bold is an equation. As a heading, it gets a rule of its own.
const EQUATION = /^\*\*([^*\n]+)\*\*$/gm;

const plainText = (node) => node.content || node.children.map(plainText).join("");

const RULES = {
  heading2: (node, children, parents, styles) => (
    <View key={node.key} style={styles.equation}>
      <Text variant="strong" style={styles.equationText}>
        {plainText(node)}
      </Text>
    </View>
  ),
};

export default function Note({ markdown }) {
  const styles = useStyles();
  const { faces } = useTheme();
  // Phones cannot slant a loaded font, so italics are a family of their own. Only notes need it.
  const [hasItalics] = useFonts({ [FONTS.italic]: Inter_500Medium_Italic });
  const em = hasItalics ? { ...styles.em, ...faces.italic } : styles.em;
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={{ ...styles, em }}>
      {markdown.replace(EQUATION, "## $1")}
    </Markdown>
  );
}
