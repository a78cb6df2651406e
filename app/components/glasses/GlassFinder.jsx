import { useDeferredValue, useState } from "react";
import { View } from "react-native";

import { formatFixed, t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { themedStyles } from "../../hooks/themedStyles.js";
import { useFocusReturn } from "../../hooks/useFocusReturn.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import AlertText from "../AlertText.jsx";
import Loading from "../Loading.jsx";
import Row from "../Row.jsx";
import SearchField from "../SearchField.jsx";
import Section from "../Section.jsx";
import Text from "../Text.jsx";

const MOST_SHOWN = 30;

const loadGlasses = () => import("../../../modules/glasses/index.js");

// The sheet keeps its height as the list shrinks, so the search field stays where it is.
const useStyles = themedStyles(({ sizes, space }) => ({
  found: { minHeight: 14 * sizes.row, gap: space.md },
}));

function Found({ glasses: { searchGlasses, substanceOf }, query, onChoose }) {
  const found = searchGlasses(query);
  if (found.length === 0) return <AlertText tone="muted" text={t("editor:glasses.noMatch")} />;
  return (
    <>
      <Section>
        {found.slice(0, MOST_SHOWN).map((glass) => (
          <Row
            key={glass.material}
            title={glass.name}
            detail={t("editor:glasses.figures", {
              nd: formatFixed(glass.nd, 4),
              vd: formatFixed(glass.vd, 1),
            })}
            trailing={
              <Text variant="caption" tone="muted">
                {glass.maker}
              </Text>
            }
            onPress={() => onChoose(substanceOf(glass))}
          />
        ))}
      </Section>
      {found.length > MOST_SHOWN && <Text tone="muted">{t("editor:glasses.more")}</Text>}
      <Text variant="caption" tone="muted">
        {t("editor:glasses.credit")}
      </Text>
    </>
  );
}

/** Searches the makers' catalogues. `onChoose` gets the props that make a body of the glass. */
export default function GlassFinder({ reason, onChoose }) {
  const styles = useStyles();
  const { hasMouse } = useServices().device;
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const { loaded, retry } = useLoaded(loadGlasses);
  useFocusReturn();
  return (
    <>
      {reason && <Text tone="muted">{reason}</Text>}
      <SearchField
        autoFocus={hasMouse}
        label={t("editor:glasses.search")}
        placeholder={t("editor:glasses.placeholder")}
        query={typed}
        onSearch={setTyped}
      />
      <View style={styles.found}>
        {loaded ? (
          <Found glasses={loaded} query={query} onChoose={onChoose} />
        ) : (
          <Loading retry={retry} />
        )}
      </View>
    </>
  );
}
