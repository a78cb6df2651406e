import { render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import Board from "../../app/components/board/Board.jsx";
import { lens, mirror, source } from "../../app/content/examples/parts.js";
import { LanguageProvider } from "../../app/context/LanguageContext.jsx";
import { ServicesContext } from "../../app/context/ServicesContext.js";
import { ThemeProvider } from "../../app/context/ThemeContext.jsx";
import { TypingProvider } from "../../app/context/TypingContext.jsx";
import { loadJobs } from "../../app/loadPart.js";
import { createPhoneServices } from "../../app/services/phone/index.js";
import { createAppStore } from "../../app/store/index.js";
import { createCompute } from "../../modules/compute/index.js";
import { text } from "../../modules/drawing/index.js";
import { traceRays } from "../../modules/engine/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { boardPoint, layOutBoard, touch } from "./support/board.js";
import { wordsIn } from "./support/drawing.js";

const scheme = createScheme({
  elements: [source("laser", { x: -60 }), lens("lens", {}), mirror("mirror", { x: 60 })],
});

async function renderBoard(props) {
  const services = { ...createPhoneServices(), compute: createCompute({ loadJobs }) };
  render(
    <ServicesContext value={services}>
      <Provider store={createAppStore(services).store}>
        <LanguageProvider>
          <ThemeProvider>
            <TypingProvider>
              <Board scheme={scheme} rays={traceRays(scheme.elements)} {...props} />
            </TypingProvider>
          </ThemeProvider>
        </LanguageProvider>
      </Provider>
    </ServicesContext>,
  );
  await layOutBoard();
}

test("marks and onShown follow every step of a drag that the parent has yet to hear of", async () => {
  const [onDrag, onShown] = [jest.fn(), jest.fn()];
  const marks = ({ elements }, frame) => [text(frame, [50, 50], `at ${elements[1].x}`)];
  await renderBoard({ movable: ["lens"], handles: "move", marks, onDrag, onShown });

  await touch("down", [boardPoint([0, 0])]);
  for (const x of [10, 20, 30]) {
    await touch("move", [boardPoint([x, 0])]);
    expect(wordsIn(screen.root)).toContain(`at ${x}`);
    const [{ elements, rays }] = onShown.mock.lastCall;
    expect(rays.x2[0]).toBeCloseTo(x - elements[1].props.thicknessMm / 2);
  }
  expect(onDrag).toHaveBeenCalledTimes(1);
});
