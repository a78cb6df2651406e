/**
 * @typedef {object} Computed
 * @property {*} [value] the latest result
 * @property {object} [input] what it was made from
 * @property {boolean} [isDraft]
 * @property {*} [progress] of the final run, while that is under way
 * @property {Error} [error]
 */

/**
 * Keeps a job's result up to date with changing input, and hands each new {@link Computed} to
 * `onChange`. The final run starts once the input has rested, and is dropped when it changes. With
 * `hasDraft`, runs on `{...input, isDraft: true}` follow one another until then. Each of those is
 * left to finish, or input that changes faster than they run would never show a result. With a rest of
 * Infinity, no final run starts.
 */
export function followJob(compute, name, onChange, { hasDraft = false } = {}) {
  let computed = {};
  let wanted = null;
  let rest = null;
  let draft = null;
  let final = null;

  const show = (next) => onChange((computed = next));

  function start(input, onDone, onProgress) {
    const running = new AbortController();
    const { signal } = running;
    compute.run(name, input, { signal, onProgress }).then(
      (value) => signal.aborted || onDone(value),
      (error) => signal.aborted || onDone(undefined, error),
    );
    return running;
  }

  function startDraft() {
    const input = wanted;
    draft = start({ ...input, isDraft: true }, (value, error) => {
      draft = null;
      if (wanted !== input) startDraft();
      show({ value, input, isDraft: true, error });
    });
  }

  function startFinal() {
    const input = wanted;
    const finish = (value, error) => {
      dropDraft();
      show({ value, input, isDraft: false, error });
    };
    final = start(input, finish, (progress) => show({ ...computed, progress }));
  }

  function dropDraft() {
    draft?.abort();
    draft = null;
  }

  function dropFinal() {
    clearTimeout(rest);
    final?.abort();
    final = null;
  }

  return {
    update(input, restMs = 0) {
      dropFinal();
      const isNew = input !== wanted;
      wanted = input;
      if (computed.input === input && !computed.isDraft) return dropDraft();
      if (hasDraft && isNew && !draft) startDraft();
      if (restMs < Infinity) rest = setTimeout(startFinal, restMs);
    },
    stop() {
      wanted = null;
      dropFinal();
      dropDraft();
    },
  };
}
