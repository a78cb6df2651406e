import { screen } from "@testing-library/react-native";

import { dragOnBoard } from "./support/board.js";
import { build, press, setField } from "./support/editor.js";

test("the equation follows a dragged Object, and turns to each lens and to both together", async () => {
  await build(["Source", "Object"], ["Lens", "Converging lens"], ["Lens", "Converging lens"]);
  setField("Separation", "240");
  press(/^Lens 2, 2 of 3/);
  // prettier-ignore
  await dragOnBoard([[-150, 2], [-100, 2], [-120, 2]], {
    during: async () => expect(await screen.findByText("Real, upright, same size")).toBeOnTheScreen(),
  });
  press(/^Show the working/);
  expect(screen.getAllByLabelText("Image distance: 120 mm")).toHaveLength(2);
  press("Hide the equation");
  expect(screen.queryByLabelText("Live equation")).toBeNull();
});
