import { useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { worksheetWritten } from "../../store/teachingSlices.js";
import { useComputed } from "../compute/useComputed.js";
import { useJob } from "../compute/useJob.js";
import { useNotation } from "../useNotation.js";
import { useSetting } from "../useSetting.js";

export const PAGE_IDS = ["question", "answer"];

/**
 * A scheme's worksheet as it is being made. `sheet` is the latest Worksheet, or undefined before the
 * first. `choices` are the teacher's over the sheet's defaults, and never wait for the next sheet.
 */
export function useWorksheet(scheme) {
  const dispatch = useDispatch();
  const { printer } = useServices();
  const { warn } = useMessages();
  const notation = useNotation();
  const [signConvention] = useSetting("signConvention");
  const [paper] = useSetting("paper");
  const words = useSelector((state) => state.worksheets[scheme.id]);
  const [chosen, setChosen] = useState({});
  const [printed, setPrinted] = useState("both");
  const request = useMemo(
    () => ({ scheme, paper, notation: { ...notation, signConvention }, ...words, ...chosen }),
    [scheme, paper, notation, signConvention, words, chosen],
  );
  const { value: sheet, isFinal } = useComputed("worksheet", request);
  const job = useJob("printableWorksheet");

  const sendTo = (deliver, failure) => () =>
    job
      .start({ ...request, pageIds: printed === "both" ? PAGE_IDS : [printed] })
      .then(deliver)
      .catch(() => warn(failure));

  return {
    sheet,
    isFinal,
    choices: { ...sheet?.choices, ...words, ...chosen, printed },
    choose: (changes) => setChosen({ ...chosen, ...changes }),
    write: (changes) =>
      dispatch(worksheetWritten({ id: scheme.id, ...changes, writtenAt: Date.now() })),
    setPrinted,
    isSending: job.isRunning,
    print: sendTo(printer.print, t("present:worksheet.notPrinted")),
    sharePdf: printer.sharePdf && sendTo(printer.sharePdf, t("present:worksheet.noPdf")),
  };
}
