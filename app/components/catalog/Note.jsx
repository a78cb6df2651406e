import Markdown, { MarkdownIt } from "react-native-markdown-display";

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
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={useStyles()}>
      {markdown.replace(NUMBER_BEFORE_UNIT, "$1\u00a0")}
    </Markdown>
  );
}
