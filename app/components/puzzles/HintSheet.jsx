import { useState } from "react";

import AlertText from "../AlertText.jsx";
import Button from "../Button.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Sheet from "../Sheet.jsx";

export default function HintSheet({ hints, ...sheet }) {
  const [given, setGiven] = useState(1);
  const hasMore = given < hints.length;
  return (
    <Sheet title="Hints" {...sheet}>
      <Section>
        {hints.slice(0, given).map((hint, i) => (
          <Row key={hint} icon="bulb-outline" title={`Hint ${i + 1} of ${hints.length}`}>
            <AlertText tone="prose" text={hint} />
          </Row>
        ))}
      </Section>
      <Button
        label={hasMore ? "Another hint" : "Back to the puzzle"}
        onPress={hasMore ? () => setGiven(given + 1) : sheet.onClose}
      />
    </Sheet>
  );
}
