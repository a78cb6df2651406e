import { readCatalogue, translationCodes } from "../../scripts/text/catalogues.js";
import { test as installed } from "./support/site.js";
import { button, expect, heading, openTab, test } from "./support/test.js";
import { FOCUS, viewerPath } from "./support/viewer.js";
import { wordsIn } from "./support/words.js";

async function chooseLanguage(page, name) {
  await page.getByRole("button", { name: /^Language/ }).click();
  await page.getByRole("radio", { name, exact: true }).click();
}

// Every translation is loaded in the same way, so one stands for all.
for (const code of translationCodes().slice(0, 1)) {
  const words = wordsIn(code);
  const { name } = readCatalogue(code).settings;

  test.describe(`on a device in ${name}`, () => {
    test.use({ locale: code });

    test("Sundog starts in that language, and fetches only the words that it shows", async ({
      page,
    }) => {
      const fetched = [];
      page.on("request", (request) =>
        fetched.push(...(request.url().match(/[\w-]+-(main|course|notes|puzzles)(?=-)/g) ?? [])),
      );
      await page.goto("?page=settings");
      await expect(heading(page, words("shell:titles.settings"))).toBeVisible();
      await expect(page.locator("html")).toHaveAttribute("lang", code);
      expect(fetched).toEqual([`${code}-main`]);

      await openTab(page, words("shell:titles.puzzles"));
      await expect(page.getByText(words("bouncePuzzles:idea")).first()).toBeVisible();
    });

    test("the other thread and the 3D page write in it", async ({ page }) => {
      await page.goto("?page=examples/principal-focus");
      await expect(
        page.getByTitle(words("viewer:bench.name")).contentFrame().locator("html"),
      ).toHaveAttribute("lang", code);
      await button(page, words("common:share")).click();
      await page.getByText(words("share:worksheet.detail")).click();
      await expect(page.getByText(words("worksheet:heading.name"), { exact: true })).toBeAttached();
    });
  });

  test("an embed is in the language that its address names", async ({ page }) => {
    await page.goto(viewerPath(FOCUS).replace("#", `?drag&lang=${code}#`));
    await expect(page.getByRole("link", { name: words("viewer:page.open") })).toBeVisible();
    await expect(heading(page, FOCUS.name)).toBeVisible();
  });

  test("a change in another window waits until the editor is left", async ({ page, context }) => {
    await page.goto("?page=studio");
    await button(page, "New scheme").click();
    const other = await context.newPage();
    await other.goto("?page=settings");
    await chooseLanguage(other, name);
    await expect(heading(other, words("shell:titles.settings"))).toBeVisible();
    await other.reload();
    await expect(heading(other, words("shell:titles.settings"))).toBeVisible();
    await other.close();

    await button(page, "Back").click();
    await expect(button(page, words("library:newScheme"))).toBeVisible();
  });

  test("a language that cannot be fetched says so, and can be tried again", async ({ page }) => {
    await page.goto("?page=settings");
    await page.route(`**/${code}-main-*`, (route) => route.abort(), { times: 1 });
    await chooseLanguage(page, name);
    await expect(page.getByText(`${name} could not be loaded`)).toBeVisible();
    await button(page, "Try again").click();
    await expect(heading(page, words("shell:titles.settings"))).toBeVisible();
  });

  installed("the language can be changed offline", async ({ page, site }) => {
    site.switchOff();
    await page.goto(`${site.url}?page=puzzles`);
    await expect(button(page, "Play")).toBeVisible();
    await openTab(page, "Settings");
    await chooseLanguage(page, name);
    await openTab(page, words("shell:titles.puzzles"));
    await expect(page.getByText(words("bouncePuzzles:idea")).first()).toBeVisible();
  });
}
