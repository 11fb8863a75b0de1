import type { Locator, Page } from "@playwright/test";

export const field = (within: Page | Locator, name: string) =>
  within.getByRole("textbox", { name, exact: true });
export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true });
/** Screens beneath the top one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
export const topSheet = (page: Page) => page.getByRole("dialog").last();

export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values))
    await field(page, name).fill(value);
}

/** Would change the page's title if it were ever read as markup. */
export const MARKUP = `<img src=x onerror="document.title='run'"> %{name} $&`;
