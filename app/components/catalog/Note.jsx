import Markdown, { MarkdownIt } from "react-native-markdown-display";

import SectionLabel from "../SectionLabel.jsx";
import useStyles from "./Note.styles.js";

// The typographer would turn "(c)" and "(r)" into symbols.
const PARSER = MarkdownIt({ typographer: false });

const plainText = (node) => node.content || node.children.map(plainText).join("");

const RULES = {
  heading2: (node, children, parents, styles) => (
    <SectionLabel key={node.key} style={styles.label}>
      {plainText(node)}
    </SectionLabel>
  ),
};

export default function Note({ markdown }) {
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={useStyles()}>
      {markdown}
    </Markdown>
  );
}
