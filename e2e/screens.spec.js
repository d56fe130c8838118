import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./phone.js";
import { tour } from "./tour.js";

const LOOKS = {
  "small phone at night": { viewport: { width: 320, height: 568 }, colorScheme: "dark" },
  "usual phone by day": { viewport: { width: 390, height: 844 }, colorScheme: "light" },
};

const misfits = (page) =>
  page
    .locator("[role=button], [role=switch], [role=radio], input, textarea")
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) =>
            control.checkVisibility() && !control.closest("[aria-hidden=true], .street-map"),
        )
        .filter((control) => {
          const { width, height, left, right } = control.getBoundingClientRect();
          return Math.min(width, height) < 48 || left < 0 || right > window.innerWidth;
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    );

for (const [name, options] of Object.entries(LOOKS)) {
  test.describe(name, () => {
    test.use({ ...options, deviceScaleFactor: 2 });

    test("every screen fits, suits gloves and is accessible", async ({
      phone,
      dispatch,
      page,
    }, info) => {
      test.slow();
      const look = async (screen) => {
        const axe = new AxeBuilder({ page })
          .withTags(["wcag2a", "wcag2aa"])
          .exclude("iframe")
          .setLegacyMode();
        const { violations } = await axe.analyze();
        await page.screenshot({ path: info.outputPath(`${screen}.png`) });
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([]);
        expect.soft(await misfits(page), screen).toEqual([]);
      };
      await tour({ phone, dispatch, look, username: `ana.${options.viewport.width}` });
    });
  });
}
