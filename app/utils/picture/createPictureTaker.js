import { followJob } from "../../../modules/compute/index.js";
import { MOTION } from "../../theme.js";
import { PIXEL_FORMAT } from "../pixelFormat.js";
import { createSignal } from "../signals.js";

/** The loupe's diameter, as a part of the picture's width. */
export const LOUPE_WIDTH = 0.46;

const SIZES = { draft: 128, small: 256, large: 512, loupe: 256, exported: 1024 };

/**
 * @typedef {object} PictureSettings
 * @property {string} [targetId]
 * @property {string | {small: string, large: string}} [subject]  a drawing's id, or JPEGs in base64
 * @property {boolean} isHeld  the exposure and the scale stay as they are
 * @property {boolean} isTurned
 * @property {boolean} isLarge
 * @property {?{x: number, y: number, power: number}} loupe
 * @property {?object} before  an earlier Picture to compare with
 */

/**
 * Keeps a picture of changing elements. Its signals are the `settings`, the latest `picture`, and the
 * `closeUp` under the loupe. Each of the last two is a Picture with `isFinal`, or null.
 */
export function createPictureTaker(compute, initial) {
  const settings = createSignal({
    isHeld: true,
    isTurned: false,
    loupe: null,
    before: null,
    ...initial,
  });
  const [picture, closeUp] = [createSignal(null), createSignal(null)];
  let elements = null;
  let hold = null;

  function inputFor({ subject, isDraft, size, ...request }) {
    const own = subject?.large && { jpeg: isDraft ? subject.small : subject.large };
    const isKept = request.loupe || settings.get().isHeld;
    return {
      format: PIXEL_FORMAT,
      ...request,
      isDraft,
      subject: own || subject,
      size: isDraft ? SIZES.draft : size,
      hold: isKept ? hold : null,
    };
  }

  function follower(signal, onValue) {
    const run = (name, request, options) => compute.run(name, inputFor(request), options);
    function onChange({ value, input, isDraft, error }) {
      if (error) return signal.set({ error });
      // A sharp picture that is only being enlarged need not give way to a draft.
      if (isDraft && input.isEnlargement && signal.get()) return undefined;
      onValue?.(value);
      return signal.set({ ...value, isFinal: !isDraft });
    }
    return followJob({ run }, "picture", onChange, { hasDraft: true });
  }
  const whole = follower(picture, (value) => (hold = value.hold ?? hold));
  const part = follower(closeUp);

  function requestOf(extra) {
    const { targetId, subject, isTurned, isLarge } = settings.get();
    return {
      elements,
      targetId,
      subject,
      isTurned,
      size: isLarge ? SIZES.large : SIZES.small,
      ...extra,
    };
  }

  function takeCloseUp() {
    const { loupe } = settings.get();
    if (!loupe) {
      part.stop();
      return closeUp.set(null);
    }
    const window = { x: loupe.x, y: loupe.y, width: LOUPE_WIDTH / loupe.power };
    return part.update(requestOf({ loupe: window, size: SIZES.loupe }), MOTION.sceneRestMs);
  }

  function take(restMs = MOTION.pictureRestMs, extra) {
    if (!elements) return;
    whole.update(requestOf(extra), restMs);
    takeCloseUp();
  }

  function startAfresh() {
    whole.stop();
    hold = null;
    take();
  }

  return {
    settings,
    picture,
    closeUp,
    startAfresh,

    show(shown, isMoving) {
      if (shown === elements) return;
      elements = shown;
      take(isMoving ? MOTION.viewRestMs : MOTION.pictureRestMs);
    },

    /** @param {Partial<PictureSettings>} changes */
    change(changes) {
      const differs = (name) => name in changes && changes[name] !== before[name];
      const before = settings.get();
      settings.set({ ...before, ...changes });
      if (["targetId", "subject", "isTurned", "isHeld"].some(differs)) take();
      else if (differs("isLarge") && changes.isLarge) take(0, { isEnlargement: true });
      else if (differs("loupe")) takeCloseUp();
    },

    /** The input of the job `picture` that gives the same as a large PNG. */
    exportInput: () => ({ ...inputFor(requestOf({ size: SIZES.exported, format: "png" })), hold }),

    stop() {
      elements = null;
      whole.stop();
      part.stop();
    },
  };
}
