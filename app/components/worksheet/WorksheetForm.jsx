import { keyedBy } from "../../../modules/basics/index.js";
import { LIMITS } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import { PAGE_IDS } from "../../hooks/worksheet/useWorksheet.js";
import { settingChoices, useSetting } from "../../hooks/useSetting.js";
import { LONGEST_TEXT } from "../../store/teachingSlices.js";
import ChoiceRow from "../ChoiceRow.jsx";
import Section from "../Section.jsx";
import TextField from "../TextField.jsx";
import ToggleRow from "../ToggleRow.jsx";
import useStyles from "./worksheet.styles.js";

function ShownSection({ shown, onChange }) {
  const { rays, ...parts } = shown;
  return (
    <Section title={t("present:worksheet.sections.shown")}>
      <ChoiceRow
        title={t("present:worksheet.rays.name")}
        choices={keyedBy(["none", "first", "all"], (id) => t(`present:worksheet.rays.${id}`))}
        value={rays}
        onChange={(value) => onChange({ ...shown, rays: value })}
      />
      {Object.entries(parts).map(([id, isShown]) => (
        <ToggleRow
          key={id}
          title={t(`present:worksheet.parts.${id}`)}
          value={isShown}
          onChange={(value) => onChange({ ...shown, [id]: value })}
        />
      ))}
    </Section>
  );
}

export default function WorksheetForm({
  worksheet: { sheet, choices, choose, write, setPrinted },
}) {
  const styles = useStyles();
  const [paper, setPaper] = useSetting("paper");
  return (
    <>
      <TextField
        label={t("present:worksheet.title")}
        value={choices.title}
        maxLength={LIMITS.nameLength}
        onChangeText={(title) => write({ title })}
      />
      <TextField
        multiline
        label={t("present:worksheet.text")}
        value={choices.text}
        maxLength={LONGEST_TEXT}
        error={sheet.cutAtLines && t("present:worksheet.tooLong", { count: sheet.cutAtLines })}
        inputStyle={styles.text}
        onChangeText={(text) => write({ text })}
      />
      <ShownSection shown={choices.shown} onChange={(shown) => choose({ shown })} />
      <Section title={t("present:worksheet.sections.paper")}>
        <ChoiceRow
          even
          title={t("present:worksheet.paper")}
          choices={settingChoices("paper")}
          value={paper}
          onChange={setPaper}
        />
        <ChoiceRow
          even
          title={t("present:worksheet.scale")}
          detail={t("present:worksheet.scaleDetail")}
          choices={{ ...sheet.ratios }}
          value={String(choices.scaleStep)}
          onChange={(step) => choose({ scaleStep: Number(step) })}
        />
        {choices.isStretched !== undefined && (
          <ToggleRow
            title={t("board:stretch.offer")}
            detail={t("present:worksheet.stretchDetail")}
            value={choices.isStretched}
            onChange={(isStretched) => choose({ isStretched })}
          />
        )}
        <ChoiceRow
          even
          title={t("present:worksheet.printed.name")}
          choices={keyedBy(["both", ...PAGE_IDS], (id) => t(`present:worksheet.printed.${id}`))}
          value={choices.printed}
          onChange={setPrinted}
        />
      </Section>
    </>
  );
}
