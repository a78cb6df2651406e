import { useSelector } from "react-redux";

import Designer from "../../components/design/Designer.jsx";
import Screen from "../../components/Screen.jsx";
import { selectOpenings, selectScheme } from "../../store/editorSlice.js";

export default function LensDesignScreen() {
  const scheme = useSelector(selectScheme);
  const openings = useSelector(selectOpenings);
  return <Screen>{scheme && <Designer key={openings} scheme={scheme} />}</Screen>;
}
