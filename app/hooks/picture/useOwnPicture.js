import { useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { say, t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { ownPictureChanged, selectOwnPicture } from "../../store/ownPictureSlice.js";
import { readOwnPicture } from "../../utils/picture/readOwnPicture.js";
import { useOnUnmount } from "../useOnUnmount.js";

/** The user's own subject. `onChange` gets a newly chosen one, or undefined when it is removed. */
export function useOwnPicture(onChange) {
  const { files } = useServices();
  const { notify, warn } = useMessages();
  const dispatch = useDispatch();
  const [isReading, setReading] = useState(false);
  const dismissProblem = useRef(null);
  useOnUnmount(() => dismissProblem.current?.());

  function keep(jpegs) {
    dispatch(ownPictureChanged(jpegs));
    onChange(jpegs ?? undefined);
  }

  async function choose() {
    try {
      const file = await files.pick("image/*");
      if (!file) return;
      dismissProblem.current?.();
      setReading(true);
      keep(await readOwnPicture(file, files));
      notify(t("picture:file.kept"));
    } catch (error) {
      dismissProblem.current = warn(
        error.phrase ? say(error.phrase) : t("picture:file.unreadable"),
      );
    } finally {
      setReading(false);
    }
  }

  return { jpegs: useSelector(selectOwnPicture), isReading, choose, remove: () => keep(null) };
}
