import { useImperativeHandle, useRef, useState } from "react";

import { dependsOnConvention } from "../../../modules/steps/index.js";
import { useIsPresented } from "../../hooks/present/usePen.js";
import { useControlEdits } from "../../hooks/steps/useControlEdits.js";
import { useDraftReport } from "../../hooks/steps/useDraftReport.js";
import { useStepDrawing } from "../../hooks/steps/useStepDrawing.js";
import { usePromptFocus } from "../../hooks/steps/usePromptFocus.js";
import { useStep } from "../../hooks/steps/useStep.js";
import { useStepWords } from "../../hooks/steps/useStepWords.js";
import { useStepTable } from "../../hooks/steps/useStepTable.js";
import Controls from "./Controls.jsx";
import DrawingParts from "./DrawingParts.jsx";
import NumberAnswer from "./NumberAnswer.jsx";
import Options from "./Options.jsx";
import Outcome from "./Outcome.jsx";
import Prompt from "./Prompt.jsx";
import SignConvention from "./SignConvention.jsx";
import StepActions from "./StepActions.jsx";
import StepBoard from "./StepBoard.jsx";
import StepLayout from "./StepLayout.jsx";
import TableAnswer from "./TableAnswer.jsx";

/**
 * Plays one step in all the room that its parent has left. It keeps no progress and has no bar.
 *   step          from readStep; another one starts afresh on the same board
 *   heading       stands over the prompt in place of the step's phase
 *   firstAnswer   an answer to begin with
 *   onChange      gets the `draft` and the controls' `values` whenever they have come to rest
 *   onAttempt     gets `{answer, verdict, number, isDone, wasShown}` after each check
 *   onNext        called by the main button once the step is done, or to skip one that is handed in
 *   onHandIn      gets the answer in place of any check, so that nothing is marked or revealed
 *   ref           advance(), which marks the answer that is there or shows the right one, and then goes on
 */
export default function StepPlayer({
  ref,
  step,
  heading,
  firstAnswer,
  onChange,
  onAttempt,
  onNext,
  onHandIn,
}) {
  const boardRef = useRef(null);
  const play = useStep(step, { firstAnswer, onAttempt });
  const words = useStepWords(step, play.attempts.at(-1)?.answer);
  const edits = useControlEdits(play, boardRef);
  const drawing = useStepDrawing(play, () => boardRef.current.getFrame().zoom);
  const table = useStepTable(play);
  const promptRef = usePromptFocus(step, words);
  const isPresented = useIsPresented();
  const [hinted, setHinted] = useState(null);
  useDraftReport(play, onChange);

  const isOpen = play.status === "open" || play.status === "judging";
  const hasControls = isOpen
    ? !table || table.toRecord > 0
    : play.status === "done" && step.reveal.controls;
  const submit = onHandIn ? () => play.answer && onHandIn(play.answer) : play.check;
  const advance = {
    open: play.answer && play.step.kind !== "reach" ? play.check : play.showAnswer,
    missed: play.showAnswer,
    done: onNext,
  };
  useImperativeHandle(ref, () => ({ advance: () => advance[play.status]?.() }));
  const hint = {
    isShown: isOpen && hinted === step,
    canShowDrawing: Boolean(drawing) && !onHandIn && !isPresented,
    toggle: () => setHinted(hinted === step ? null : step),
  };

  return (
    <StepLayout
      deckKey={`${step.id} ${isOpen}`}
      isDone={play.status === "done"}
      isTall={Boolean(play.setup.instrument || step.plot)}
      hasReadings={play.setup.readouts.length > 0 || play.scheme.overlays.equation}
      prompt={<Prompt ref={promptRef} {...{ step, words, heading }} showsHint={hint.isShown} />}
      board={<StepBoard ref={boardRef} {...{ play, words, edits, drawing, table }} />}
      actions={
        <StepActions
          {...{ play, table, drawing, hint, onNext }}
          handsIn={Boolean(onHandIn)}
          onSubmit={submit}
        />
      }
    >
      {!isOpen && <Outcome play={play} words={words} />}
      {hasControls && <Controls {...{ play, words, edits }} />}
      {isOpen && dependsOnConvention(step) && <SignConvention />}
      {table && <TableAnswer {...{ play, words, table, isOpen }} />}
      {isOpen && step.kind === "choose" && <Options play={play} words={words} />}
      {isOpen && step.kind === "number" && (
        <NumberAnswer play={play} words={words} onSubmit={submit} />
      )}
      {isOpen && drawing && (
        <DrawingParts
          {...{ play, words, drawing }}
          onSkip={hint.isShown && hint.canShowDrawing ? play.showAnswer : null}
        />
      )}
    </StepLayout>
  );
}
