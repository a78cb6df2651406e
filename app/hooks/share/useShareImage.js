import { phrase, say } from "../../../modules/text/index.js";
import { failureOf, pngFile } from "../../../modules/viewer/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useShareFile } from "./useShareFile.js";

/** `await shareImage(name, promisedDataUrl)` hands a PNG over, or says why it was not made. */
export function useShareImage() {
  const shareFile = useShareFile();
  const { warn } = useMessages();

  function reportFailure(failure) {
    const reason = failure.phrase ?? failureOf("stopped").phrase;
    warn(say(phrase("share:image.failed", { reason })));
  }

  return (name, promised) =>
    promised.then((dataUrl) => shareFile(pngFile(name, dataUrl)), reportFailure);
}
