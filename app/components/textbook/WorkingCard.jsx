import { View } from "react-native";

import { say } from "../../../modules/text/index.js";
import Section from "../Section.jsx";
import Text from "../Text.jsx";
import Equation from "./Equation.jsx";
import Quantities from "./Quantities.jsx";
import useStyles from "./textbook.styles.js";

function Law({ equation }) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text variant="caption" tone="faint">
        {say(equation.title)}
      </Text>
      <View style={[styles.pair, styles.wrapped]}>
        <Equation style={styles.shrinking} equation={equation} />
        <Equation style={styles.shrinking} isFilled equation={equation} />
      </View>
    </View>
  );
}

/** A whole Working: its verdict, each equation in symbols and in numbers, and what each symbol means. */
export default function WorkingCard({ working, solver }) {
  const styles = useStyles();
  const { title, verdict, equations, notes } = working;
  return (
    <Section title={say(title)}>
      <View style={styles.block}>
        <Text variant="strong" tone="accent">
          {say(verdict)}
        </Text>
      </View>
      <Law equation={equations[0]} />
      <Quantities working={working} solver={solver} />
      {equations.slice(1).map((equation) => (
        <Law key={equation.id} equation={equation} />
      ))}
      {notes.length > 0 && (
        <View style={styles.block}>
          {notes.map((note) => (
            <Text key={note.key} variant="detail" tone="prose">
              {say(note)}
            </Text>
          ))}
        </View>
      )}
    </Section>
  );
}
