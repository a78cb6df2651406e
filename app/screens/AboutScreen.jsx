import { Image, View } from "react-native";

import mark from "../../assets/mark.png";
import { TRACE_LIMITS } from "../../modules/engine/index.js";
import { LIMITS } from "../../modules/scheme/index.js";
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
  Privacy: {
    "Nothing leaves this device":
      "Sundog has no account, no ads and no purchases, and collects no data. Your schemes, settings and progress stay here until you share them. A link carries its scheme inside itself, so no server sees it.",
  },
  Engine: {
    "One ray tracer":
      "Examples, Studio, the 3D view and puzzles are all traced live, in the plane of the board.",
    Physics:
      "Snell's law, Cauchy dispersion, Fresnel reflection, full polarization, double refraction, Beer–Lambert absorption, fluorescence, gratings and far-field fringes.",
    Limits: `${LIMITS.elements} elements in a scheme, ${LIMITS.raysPerSource} rays from a source, ${TRACE_LIMITS.bounces} reflections for a ray and ${TRACE_LIMITS.segments.toLocaleString("en")} segments in a trace. Rays dimmer than ${TRACE_LIMITS.cutOff} are dropped.`,
  },
  Credits: {
    Materials: "Indices from the refractiveindex.info database (CC0). Dyes from PhotochemCAD.",
    "Lens designs": Object.values(designs)
      .map(({ title, source }) => `${title}: ${source}.`)
      .join("\n"),
    "Type, icons and 3D": "Inter (SIL Open Font License), Ionicons (MIT) and three.js (MIT).",
  },
};

export default function AboutScreen() {
  const styles = useStyles();
  return (
    <Screen>
      <ScreenBar title="About" />
      <Column>
        <View style={styles.masthead}>
          <Image source={mark} alt="The sun between its two sundogs" style={styles.mark} />
          <Text variant="title">Sundog</Text>
          <Text variant="detail" tone="muted">
            Version {version}
          </Text>
        </View>
        {Object.entries(SECTIONS).map(([heading, rows]) => (
          <Section key={heading} title={heading}>
            {Object.entries(rows).map(([title, detail]) => (
              <Row key={title} title={title} detail={detail} />
            ))}
          </Section>
        ))}
      </Column>
    </Screen>
  );
}
