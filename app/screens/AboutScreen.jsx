import { Image, View } from "react-native";

import mark from "../../assets/mark.png";
import { TRACE_LIMITS } from "../../modules/engine/index.js";
import { LIMITS } from "../../modules/scheme/index.js";
import { t } from "../../modules/text/index.js";
import { version } from "../../package.json";
import Column from "../components/Column.jsx";
import Row from "../components/Row.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import Section from "../components/Section.jsx";
import Text from "../components/Text.jsx";
import * as designs from "../content/designs/index.js";
import useStyles from "./AboutScreen.styles.js";

const SECTIONS = {
  privacy: ["onDevice"],
  engine: ["tracer", "physics", "limits"],
  credits: ["translations", "materials", "designs", "libraries"],
};

// What the rows' placeholders stand for.
const FACTS = {
  elements: LIMITS.elements,
  rays: LIMITS.raysPerSource,
  bounces: TRACE_LIMITS.bounces,
  segments: TRACE_LIMITS.segments,
  cutOff: TRACE_LIMITS.cutOff,
  folder: "modules/text",
  designs: Object.values(designs)
    .map(({ title, source }) => `${title}: ${source}.`)
    .join("\n"),
};

export default function AboutScreen() {
  const styles = useStyles();
  return (
    <Screen>
      <ScreenBar title={t("shell:titles.about")} />
      <Column>
        <View style={styles.masthead}>
          <Image source={mark} alt={t("shell:about.mark")} style={styles.mark} />
          <Text variant="title">{t("shell:appName")}</Text>
          <Text variant="detail" tone="muted">
            {t("shell:about.version", { version })}
          </Text>
        </View>
        {Object.entries(SECTIONS).map(([section, rows]) => (
          <Section key={section} title={t(`shell:about.sections.${section}`)}>
            {rows.map((row) => (
              <Row
                key={row}
                title={t(`shell:about.rows.${row}.title`)}
                detail={t(`shell:about.rows.${row}.detail`, FACTS)}
              />
            ))}
          </Section>
        ))}
      </Column>
    </Screen>
  );
}
