import { AxeBuilder } from "@axe-core/playwright";

import { expect } from "./test.js";

/** axe-core finds nothing serious on the page as it stands. */
export async function expectAccessible(page, what) {
  // Text that is still fading in has not reached its contrast.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(" ")}`);
  expect.soft(serious, what).toEqual([]);
}
