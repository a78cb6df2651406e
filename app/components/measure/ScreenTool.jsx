import { View } from "react-native";
import { useDispatch } from "react-redux";

import { spectrumPlot } from "../../../modules/drawing/index.js";
import { patternToCsv } from "../../../modules/instruments/index.js";
import { elementName } from "../../../modules/kinds/index.js";
import { findPreset } from "../../../modules/studio/index.js";
import { formatAmount, formatShare, t } from "../../../modules/text/index.js";
import { useProfile } from "../../hooks/measure/useProfile.js";
import { useTarget } from "../../hooks/measure/useTarget.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import { useUnits } from "../../hooks/useUnits.js";
import { selected } from "../../store/editorSlice.js";
import { csvFile } from "../../utils/files.js";
import Button from "../Button.jsx";
import BestFocusButton from "./BestFocusButton.jsx";
import Figure from "./Figure.jsx";
import Guidance from "./Guidance.jsx";
import LightBudget from "./LightBudget.jsx";
import useStyles from "./measure.styles.js";
import Remark from "./Remark.jsx";
import Picker from "./Picker.jsx";
import Polarization from "./Polarization.jsx";
import ProfileCurve from "./ProfileCurve.jsx";
import { MainFigures, OtherFigures } from "./ProfileFigures.jsx";
import ToolBody from "./ToolBody.jsx";

const choiceOf = (elements) => (element) => ({
  id: element.id,
  name: elementName(element, elements),
});

/** Which screen and which source, wherever there is more than one. */
function Choices({ elements, targets, target, sources }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  if (targets.length < 2 && sources.ids.length < 2) return null;
  const lights = elements.filter(({ id }) => sources.ids.includes(id)).map(choiceOf(elements));
  return (
    <View style={styles.wrap}>
      {targets.length > 1 && (
        <Picker
          label={t("measure:profile.target")}
          choices={targets.map(choiceOf(elements))}
          value={target.id}
          style={styles.half}
          onChange={(id) => dispatch(selected([id]))}
        />
      )}
      {lights.length > 1 && (
        <Picker
          label={t("measure:profile.source")}
          choices={[{ id: null, name: t("measure:profile.allSources") }, ...lights]}
          value={lights.find(({ id }) => id === sources.chosenId)?.id ?? null}
          style={styles.half}
          onChange={sources.choose}
        />
      )}
    </View>
  );
}

function Details({ name, view }) {
  const shareFile = useShareFile();
  const units = useUnits();
  const { profile, elements, isFinal } = view;
  const { spectrum, stokes } = profile.hit;
  const lines = spectrum.map(
    (line) => `${formatAmount(line.wavelengthNm, "nm")} ${formatShare(line.intensity)}`,
  );
  const exportCsv = () =>
    shareFile(
      csvFile(
        t("measure:profile.fileName", { name }),
        patternToCsv(profile.pattern, elements, units),
      ),
    );
  return (
    <>
      <Figure
        size="low"
        label={t("measure:profile.spectrum", { lines: lines.join("; ") })}
        draw={spectrumPlot}
        data={spectrum}
      />
      <Polarization stokes={stokes} />
      <Button
        compact
        icon="download-outline"
        label={t("measure:exportCsv")}
        disabled={!isFinal}
        onPress={exportCsv}
      />
    </>
  );
}

function Profile({ target, view }) {
  const { profile, elements, isFinal } = view;
  return (
    <>
      <MainFigures profile={profile} rough={!isFinal} />
      <ProfileCurve target={target} {...view} />
      <OtherFigures profile={profile} elements={elements} rough={!isFinal} />
    </>
  );
}

function TargetProfile({ scheme, meter, targets, target }) {
  const view = useProfile(meter, target);
  const isDark = view.profile === null;
  return (
    <ToolBody>
      <Choices {...{ targets, target }} elements={scheme.elements} sources={view.sources} />
      {view.profile ? (
        <Profile target={target} view={view} />
      ) : (
        <Remark>{t(isDark ? "measure:profile.dark" : "measure:measuring")}</Remark>
      )}
      <BestFocusButton scheme={scheme} target={target} />
      <LightBudget meter={meter} />
      {view.profile && <Details name={scheme.name} view={view} />}
    </ToolBody>
  );
}

/** The light that lands on a screen or detector, and where the rest of it went. */
export default function ScreenTool({ scheme, meter, onAdd }) {
  const { targets, target } = useTarget(scheme.elements);
  if (!target) {
    return (
      <Guidance
        title={t("measure:profile.empty.title")}
        message={t("measure:profile.empty.message")}
      >
        <Button
          compact
          icon="add"
          label={t("picture:remedies.screen")}
          onPress={() => onAdd(findPreset("screen").element)}
        />
        <LightBudget meter={meter} />
      </Guidance>
    );
  }
  return <TargetProfile key={target.id} {...{ scheme, meter, targets, target }} />;
}
