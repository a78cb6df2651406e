// With TOUR_PICTURES=folder, these also photograph every stop. docs/contributing/adding-a-language.md has the command.
import { expectAccessible } from "./support/accessibility.js";
import { storageDump } from "./support/library.js";
import { SCREENS } from "./support/screens.js";
import { expect, test } from "./support/test.js";
import { guideFor, LANGUAGE, LEGS } from "./support/tour.js";

test.describe.configure({ timeout: 300_000 });

/** Controls that are too small for a thumb, or that no scrolling brings onto the screen. */
function findAwkwardControls() {
  const canScroll = (node, axis) =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node)[`overflow${axis}`]) ||
      canScroll(node.parentElement, axis));
  const controls = "button, input, [role=radio], [role=switch], [role=tab], [role=slider]";
  return [...document.querySelectorAll(controls)]
    .filter((node) => node.checkVisibility() && !node.closest("[aria-hidden=true]"))
    .filter((node) => {
      const { left, right, top, bottom } = node.getBoundingClientRect();
      return (
        Math.min(node.offsetWidth, node.offsetHeight) < 44 ||
        ((left < -1 || right > window.innerWidth + 1) && !canScroll(node, "X")) ||
        ((top < -1 || bottom > window.innerHeight + 1) && !canScroll(node, "Y"))
      );
    })
    .map(
      (node) => `${node.ariaLabel ?? node.textContent} ${node.offsetWidth}×${node.offsetHeight}`,
    );
}

/** A release shows a message's key where its topic has not been loaded. */
const findBareKeys = () => document.body.innerText.match(/^[a-z]\w+(\.[a-z][\w-]+)+$/gim);

/** Works a control that Tab stops at. */
async function byKeyboard(control) {
  await expect(control).toBeVisible();
  await expect(control).toHaveJSProperty("tabIndex", 0);
  await control.press("Space");
}

const CHECKED_BY_AXE = ["phone", "desktop"];

for (const [size, screen] of Object.entries(SCREENS)) {
  test.describe(`${size}, with large text, by ${screen.hasTouch ? "touch" : "keyboard"}`, () => {
    test.use({ ...screen, locale: LANGUAGE });

    for (const [leg, walk] of Object.entries(LEGS)) {
      test(`${leg}: every control can be reached and hit`, async ({ page }) => {
        async function visit(stop) {
          expect.soft(await page.evaluate(findAwkwardControls), stop).toEqual([]);
          expect.soft(await page.evaluate(findBareKeys), stop).toBeNull();
          if (CHECKED_BY_AXE.includes(size)) await expectAccessible(page, stop);
          const folder = process.env.TOUR_PICTURES;
          if (folder)
            await page.screenshot({
              path: `${folder}/${size}-${leg}-${stop}.png`,
              animations: "disabled",
            });
        }
        const guide = guideFor(page, visit, screen.hasTouch ? {} : { operate: byKeyboard });
        await guide.open("settings");
        await guide.pick("radio", "settings:choices.textScale.large");
        await expect
          .poll(async () => (await storageDump(page))["sundog:settings"])
          .toContain("large");
        await walk(guide);
      });
    }
  });
}
