import Row from "./Row.jsx";
import Segmented from "./Segmented.jsx";

/** A Row with one choice of a few under its title. */
export default function ChoiceRow({ icon, title, detail, ...segmented }) {
  return (
    <Row {...{ icon, title, detail }}>
      <Segmented label={title} {...segmented} />
    </Row>
  );
}
