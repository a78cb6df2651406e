import { useState } from "react";
import { View } from "react-native";

import { withValueAt } from "../../../modules/basics/index.js";
import { STEP_LIMITS } from "../../../modules/steps/index.js";
import { isTicked } from "../../../modules/tasks/index.js";
import { formatFigure, say, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import IconButton from "../IconButton.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import TextField from "../TextField.jsx";
import OwnQuestion from "./OwnQuestion.jsx";
import useStyles from "./tasks.styles.js";
import TickRow from "../TickRow.jsx";

function Proposal({ proposal, edits, onChange }) {
  const styles = useStyles();
  const units = useUnits();
  const [isEditing, setEditing] = useState(false);
  const { question, answer } = proposal;
  const isOn = isTicked(proposal, edits.ticks);
  const prompt = edits.prompts?.[question.id] ?? say(question.prompt);
  const kind = t(`tasks:kinds.${question.kind}`);
  const said =
    answer && (answer.text ? say(answer.text) : formatFigure(answer.value, answer.unit, units));
  const change = (list, value) => onChange({ [list]: { ...edits[list], [question.id]: value } });
  return (
    <>
      <View style={styles.proposal}>
        <View style={styles.fill}>
          <TickRow
            value={isOn}
            title={prompt}
            detail={said ? t("tasks:setting.answer", { kind, answer: said }) : kind}
            onChange={(value) => change("ticks", value)}
          />
        </View>
        <IconButton
          label={t("tasks:setting.edit", { prompt })}
          icon="create-outline"
          tone="muted"
          active={isEditing}
          onPress={() => {
            setEditing(!isEditing);
            if (!isEditing) change("ticks", true);
          }}
        />
      </View>
      {isEditing && (
        <TextField
          multiline
          autoFocus
          hideLabel
          label={t("tasks:setting.words")}
          value={prompt}
          maxLength={STEP_LIMITS.textLength}
          style={styles.editor}
          inputStyle={styles.lines}
          onChangeText={(text) => change("prompts", text)}
        />
      )}
    </>
  );
}

const BLANK = { isOn: false, prompt: "", right: "", wrong: "", isLit: false };

const isUsed = ({ isOn, prompt, right, wrong }) => isOn || prompt || right || wrong;

/** The suggested questions, behind one row the rest, and then the teacher's own. */
export default function Proposals({ proposals, edits, onChange }) {
  const [showsAll, setShowsAll] = useState(false);
  const { ticks = {}, own = [] } = edits;
  const written = [...own, BLANK];
  const write = (i, changes) =>
    onChange({ own: withValueAt(written, [i], { ...written[i], ...changes }).filter(isUsed) });
  const shown = proposals.filter(
    ({ question, isSuggested }) => showsAll || isSuggested || question.id in ticks,
  );
  const count = proposals.length - shown.length;
  return (
    <Section title={t("tasks:setting.questions")}>
      {proposals.length === 0 && (
        <Row
          icon="help-outline"
          title={t("tasks:setting.nothing.title")}
          detail={t("tasks:setting.nothing.message")}
        />
      )}
      {shown.map((proposal) => (
        <Proposal key={proposal.question.id} {...{ proposal, edits, onChange }} />
      ))}
      {count > 0 && (
        <Row
          icon="chevron-down"
          tone="accent"
          title={t("tasks:setting.more", { count })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {written.map((question, i) => (
        <OwnQuestion key={i} own={question} onChange={(changes) => write(i, changes)} />
      ))}
    </Section>
  );
}
