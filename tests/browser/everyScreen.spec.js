import { expectAccessible } from "./support/accessibility.js";
import { SCREENS } from "./support/screens.js";
import { expect, test } from "./support/test.js";
import { tour } from "./support/tour.js";

test.describe.configure({ timeout: 600_000 });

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

for (const [name, screen] of Object.entries(SCREENS)) {
  test.describe(name, () => {
    test.use(screen);

    test("with large text, every control of every screen can be reached and hit", async ({
      page,
    }) => {
      await page.goto("?page=settings");
      await page.getByRole("radio", { name: "Large" }).check();
      await tour(page, async (stop) =>
        expect.soft(await page.evaluate(findAwkwardControls), stop).toEqual([]),
      );
    });

    if (!["phone", "desktop"].includes(name)) return;
    test("axe-core finds nothing serious on any screen", ({ page }) =>
      tour(page, (stop) => expectAccessible(page, stop)));
  });
}
