import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
  expect(serious).toEqual([]);
}

/** Fails if any visible text or control reaches past the window's sides, other than inside a sideways scroller or a map. */
export async function expectNoOverflow(page: Page) {
  const outside = await page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));
    return Array.from(document.querySelectorAll("#root *, [role=dialog] *"))
      .filter((element) =>
        element.matches("input, textarea, button, [dir=auto]"),
      )
      .filter((element) =>
        element.checkVisibility({ visibilityProperty: true }),
      )
      .filter(
        (element) =>
          !element.closest("[aria-hidden=true], [inert], [role=img]") &&
          !scrollsSideways(element),
      )
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.textContent || element.outerHTML.slice(0, 120));
  });
  expect(outside).toEqual([]);
}
