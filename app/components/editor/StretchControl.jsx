import { useDispatch } from "react-redux";

import { STRETCHES, suitedStretch } from "../../../modules/drawing/index.js";
import { t } from "../../../modules/text/index.js";
import { overlaysChanged } from "../../store/editorSlice.js";
import Button from "../Button.jsx";
import IconButton from "../IconButton.jsx";

/** In the board's corner: an offer to stretch a thin bench, or the steps from its `stretch`. */
export default function StretchControl({ elements, stretch }) {
  const dispatch = useDispatch();
  const stretchTo = (factor) => ({
    disabled: !factor,
    onPress: () => dispatch(overlaysChanged({ stretch: factor, run: "stretch" })),
  });
  if (stretch === 1) {
    const suited = suitedStretch(elements);
    return (
      suited > 1 && (
        <Button
          compact
          icon="chevron-expand-outline"
          label={t("board:stretch.offer")}
          {...stretchTo(suited)}
        />
      )
    );
  }
  return (
    <>
      <IconButton
        filled
        icon="chevron-collapse-outline"
        label={t("board:stretch.less")}
        {...stretchTo(STRETCHES.findLast((factor) => factor < stretch))}
      />
      <IconButton
        filled
        icon="chevron-expand-outline"
        label={t("board:stretch.more")}
        {...stretchTo(STRETCHES.find((factor) => factor > stretch))}
      />
    </>
  );
}
