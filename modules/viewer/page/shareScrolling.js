import { t } from "../../text/index.js";
import { showHint } from "./controls.js";

const SIDEWAYS_FROM = 6;

/**
 * Leaves the plain wheel, and one finger that moves up or down, to the page around an embed. The
 * views inside `stage` never hear of them. A touch for which `takesHold(event)` is theirs at once.
 */
export function shareScrolling(stage, takesHold) {
  // A lone finger, until it turns out to be meant for the view.
  let undecided = null;
  const intercept = (type, listener) =>
    stage.addEventListener(type, listener, { capture: true, passive: false });

  stage.style.touchAction = "pan-y";

  intercept("wheel", (event) => {
    // A pinch on a trackpad also comes with the control key.
    if (event.ctrlKey || event.metaKey) return;
    event.stopPropagation();
    showHint(t("viewer:page.wheelHint"));
  });

  intercept("pointerdown", (event) => {
    const mayScroll = event.pointerType !== "mouse" && event.isPrimary && !takesHold(event);
    undecided = mayScroll ? event : null;
  });

  intercept("pointermove", (event) => {
    if (event.pointerId !== undecided?.pointerId) return;
    const across = Math.abs(event.clientX - undecided.clientX);
    const down = Math.abs(event.clientY - undecided.clientY);
    if (across > Math.max(down, SIDEWAYS_FROM)) undecided = null;
    else event.stopPropagation();
  });

  intercept("touchmove", (event) => {
    if (undecided) event.stopPropagation();
    else if (event.cancelable) event.preventDefault();
  });
}
