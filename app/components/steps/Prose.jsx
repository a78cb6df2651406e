import Text from "../Text.jsx";
import useStyles from "./steps.styles.js";

const keepingEquationsWhole = (words) => words.replace(/( \S) = /g, "$1\u00a0=\u00a0");

/** One of a step's texts, as `say` gives it. In the catalogue's, `**` marks a term to learn. */
export default function Prose({ text, say, variant, ...look }) {
  const styles = useStyles();
  const runs = text.key ? keepingEquationsWhole(say(text)).split("**") : [say(text)];
  return (
    <Text variant={variant} {...look}>
      {runs.map((run, i) =>
        i % 2 === 0 ? (
          run
        ) : (
          <Text key={i} variant={variant} style={styles.term}>
            {run}
          </Text>
        ),
      )}
    </Text>
  );
}
