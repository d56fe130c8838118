import AxeBuilder from "@axe-core/playwright";
import { brokenWords, misfitControls } from "./fit.js";
import { expect, test } from "./phone.js";
import { tour } from "./tour.js";

const SMALL = { width: 320, height: 568 };
const USUAL_TEXT_PX = 16;

const LOOKS = {
  "a usual phone by day": { viewport: { width: 390, height: 844 }, colorScheme: "light" },
  "a small phone at night, in Spanish": { viewport: SMALL, colorScheme: "dark", locale: "es-MX" },
  "a small phone with text at 200%, in Spanish": { viewport: SMALL, locale: "es-MX", textScale: 2 },
};

const accessFaults = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa"])
    .exclude("iframe")
    .setLegacyMode()
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

for (const [name, { textScale = 1, ...options }] of Object.entries(LOOKS)) {
  test.describe(name, () => {
    test.use({ ...options, deviceScaleFactor: 2 });

    test("every screen fits, suits gloves and is accessible", async ({
      phone,
      dispatch,
      server,
      page,
    }, info) => {
      test.slow();
      const browser = await page.context().newCDPSession(page);
      await browser.send("Page.setFontSizes", {
        fontSizes: { standard: USUAL_TEXT_PX * textScale },
      });

      const look = async (screen) => {
        // The size of text changes no role, name or contrast.
        if (textScale === 1) expect.soft(await accessFaults(page), screen).toEqual([]);
        await page.screenshot({ path: info.outputPath(`${screen}.png`) });
        expect.soft(await page.evaluate(misfitControls), screen).toEqual([]);
        expect.soft(await page.evaluate(brokenWords), screen).toEqual([]);
      };
      await tour({ phone, dispatch, server, look });
      await expect(phone.text(phone.words.shiftChange.erase)).toHaveCSS(
        "font-size",
        textScale === 1 ? "20px" : "32px",
      );
    });
  });
}
