import { useDispatch, useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { answerKept } from "../../store/answersSlice.js";
import AlertText from "../AlertText.jsx";
import Button from "../Button.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Sheet from "../Sheet.jsx";

export default function HintSheet({ puzzle: { id, hints }, ...sheet }) {
  const dispatch = useDispatch();
  const given = useSelector((state) => state.answers[id]?.hintsShown ?? 1);
  const giveAnother = () =>
    dispatch(answerKept({ puzzleId: id, answer: { hintsShown: given + 1 } }));
  const hasMore = given < hints.length;
  return (
    <Sheet title={t("puzzles:hints.title")} {...sheet}>
      <Section>
        {hints.slice(0, given).map((hint, i) => (
          <Row
            key={hint}
            icon="bulb-outline"
            title={t("puzzles:hints.numbered", { number: i + 1, total: hints.length })}
          >
            <AlertText tone="prose" text={hint} />
          </Row>
        ))}
      </Section>
      <Button
        label={t(hasMore ? "puzzles:hints.another" : "puzzles:hints.back")}
        onPress={hasMore ? giveAnother : sheet.onClose}
      />
    </Sheet>
  );
}
