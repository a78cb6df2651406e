import Sheet from "../Sheet.jsx";
import GlassFinder from "./GlassFinder.jsx";

/** A sheet that asks for a glass. It calls `answer` with the props of one, or with null if it is closed. */
export default function GlassQuestion({ title, message, answer }) {
  return (
    <Sheet title={title} onClose={() => answer(null)}>
      <GlassFinder reason={message} onChoose={answer} />
    </Sheet>
  );
}
