import { assertAsPrinted, PROBLEMS } from "../textbook/support/problems.js";
import { expectAccessible } from "./support/accessibility.js";
import { board, dragOnBoard, pagePoint } from "./support/board.js";
import { addPreset, inspector, openEmptyEditor, press, setField } from "./support/editor.js";
import { SCREENS } from "./support/screens.js";
import { button, expect, test } from "./support/test.js";

test.use({ ...SCREENS.smallPhone, reducedMotion: "reduce" });

const MOST_ACTIONS = 12;

const strip = (page) => page.getByRole("group", { name: "Live equation" });

async function openWorking(page) {
  await press(strip(page).getByRole("button", { name: /^Show the working/ }));
  return page.getByRole("dialog", { name: "Working" });
}

/** Fingers that count their actions: a tap, or the typing of one number. */
function countingHand() {
  const hand = { actions: 0 };
  hand.tap = (locator) => (hand.actions++, locator.tap());
  hand.type = async (field, text) => {
    hand.actions++;
    await field.fill(text);
    await field.press("Enter");
  };
  return hand;
}

async function setParameter(panel, hand, label, value) {
  const chip = panel.getByRole("button", { name: new RegExp(`^${label}:`) });
  if (!(await chip.isVisible())) await hand.tap(button(panel, "More"));
  if ((await chip.getAttribute("aria-expanded")) === "false") await hand.tap(chip);
  if (value === true) await hand.tap(panel.getByRole("switch", { name: label }));
  else await hand.type(panel.getByRole("textbox"), value);
}

test("twelve problems from a textbook are set up by touch, and come out as printed", async ({
  page,
}) => {
  test.slow();
  await page.goto("?page=studio");
  for (const { name, steps, known = {}, answers } of PROBLEMS) {
    await test.step(name, async () => {
      await press(button(page, "New scheme").first());
      const hand = countingHand();
      for (const step of steps) {
        if (Array.isArray(step)) {
          const [kind, preset] = step;
          const tab = page
            .getByRole("tablist", { name: "Palette" })
            .getByRole("tab", { name: kind });
          if (hand.actions > 0) await hand.tap(button(page, "Add element"));
          if ((await tab.getAttribute("aria-selected")) === "false") await hand.tap(tab);
          await hand.tap(button(page, `Add ${preset}`));
          await expect(inspector(page)).toBeVisible();
        } else {
          for (const entry of Object.entries(step))
            await setParameter(inspector(page), hand, ...entry);
        }
      }
      const working = await openWorking(page);
      for (const [label, value] of Object.entries(known))
        await hand.type(working.getByRole("textbox", { name: label }), value);
      // Opening the working is an action too, where something is typed there.
      expect(hand.actions + Math.sign(Object.keys(known).length)).toBeLessThanOrEqual(MOST_ACTIONS);

      for (const [asked, printed] of Object.entries(answers)) {
        const rows = working.getByRole("group", { name: new RegExp(`^${asked}:`) });
        await expect(rows).toHaveCount(printed.length);
        const shown = await rows.evaluateAll((all) => all.map((it) => it.ariaLabel.split(": ")[1]));
        assertAsPrinted(shown, printed);
      }
      await press(button(working, "Close"));
      await press(button(page, "Back"));
      await press(button(page, "Discard"));
    });
  }
});

test("four taps make the diagram, whose equation follows a drag and the sign convention", async ({
  page,
}) => {
  await openEmptyEditor(page);
  const hand = countingHand();
  await hand.tap(button(page, "Add Object"));
  await addPreset(page, "Lens", "Converging lens", hand.tap);
  expect(hand.actions).toBe(4);
  await expect(board(page)).toContainText(/2F.*Real image, 0.67×/);
  await expect(strip(page)).toContainText("Real, inverted, diminished");
  const [boardBox, deckBox] = await Promise.all(
    [board, inspector].map((it) => it(page).boundingBox()),
  );
  expect(boardBox.height).toBeGreaterThan(deckBox.height);

  await dragOnBoard(page, [-150, 5], [-120, 5], {
    during: () => expect(strip(page)).toContainText("Real, inverted, same size"),
  });
  expect(await board(page).boundingBox()).toEqual(boardBox);

  const working = await openWorking(page);
  await press(working.getByRole("radio", { name: "Cartesian" }));
  await press(working.getByRole("radio", { name: "Centimetres" }));
  await expect(
    working.getByRole("img", { name: "1/(12 cm) − 1/(−12 cm) = 1/(6 cm)" }),
  ).toBeAttached();
  await expectAccessible(page);
});

test("a number typed into the working counts on closing it, as one undo step", async ({ page }) => {
  await openEmptyEditor(page);
  await addPreset(page, "Source", "Object");
  await addPreset(page, "Lens", "Converging lens");
  const working = await openWorking(page);
  const { type } = countingHand();
  const field = (name) => working.getByRole("textbox", { name });
  await type(field("Focal length"), "6 cm");
  await type(field("Image distance"), "50");
  await expect(working.getByRole("alert")).toContainText("behind the lens");
  await field("Magnification").fill("3");
  await press(button(working, "Close"));
  await expect(board(page)).toContainText("Virtual image, 3×");
  await press(button(page, "Undo"));
  await expect(board(page)).toContainText("Real image, 0.67×");
});

test("a tap on the pointer to a far image shows it, and Undo takes the whole diagram away", async ({
  page,
}) => {
  await openEmptyEditor(page);
  await addPreset(page, "Source", "Object");
  await addPreset(page, "Lens", "Converging lens");
  await setField(page, "Object distance", 63);
  await expect(board(page)).toContainText("Real image, 20×");
  const box = await board(page).boundingBox();
  const imageX = async () => (await pagePoint(page, [1260, -600])).x;
  expect(await imageX()).toBeGreaterThan(box.x + box.width);
  await board(page).tap({ position: { x: box.width - 22, y: box.height - 74 } });
  await expect.poll(imageX).toBeLessThan(box.x + box.width);

  for (let edit = 0; edit < 3; edit++) await press(button(page, "Undo"));
  await addPreset(page, "Source", "Laser");
  await expect(inspector(page)).toBeVisible();
  await expect(strip(page)).toBeHidden();
});
