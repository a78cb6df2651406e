import { findPreset } from "../../../modules/studio/index.js";
import FullPicture from "../picture/FullPicture.jsx";
import FocusRuler from "./FocusRuler.jsx";

/** The `picture` of useBoardPicture at full size, from where the scheme can be focused and added to. */
export default function EditorPicture({ scheme: { elements, name }, picture, commands }) {
  return (
    <FullPicture
      {...{ elements, name }}
      taker={picture.taker}
      controlOf={(target) => <FocusRuler target={target} />}
      onAdd={(id) => commands.add(findPreset(id).element)}
      onClose={() => picture.setOpen(false)}
    />
  );
}
