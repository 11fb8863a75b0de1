import {
  expect,
  type Browser,
  type BrowserContext,
  type Page,
} from "@playwright/test";
import type { SignedIn } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import type { Language } from "@/shared/vocabulary";

export type Phone = {
  /** Signed out without one. */
  as?: SignedIn;
  /** Under /app, such as "/bookings". */
  path?: string;
  /** Location is denied without one. */
  at?: Point;
  timezone?: string;
  /** Sets the region and the 12 or 24 hour habit. */
  locale?: string;
  language?: Language;
  scheme?: "light" | "dark";
  viewport?: { width: number; height: number };
  /** What the device holds already, in place of `as` and `language`. */
  stored?: Record<string, string>;
  /** Blocked by default, since a worker's requests get past `page.route`. */
  serviceWorkers?: "allow";
  /** Runs before the app loads, to install routes or a wrong clock. */
  prepare?: (page: Page) => Promise<unknown>;
};

function storedOnDevice({ as, language, stored }: Phone) {
  stored ??= {
    language,
    "session-token": as?.token,
    "personal.user":
      as &&
      JSON.stringify({
        id: as.user.id,
        role: as.user.role,
        name: as.user.name,
      }),
  };
  return Object.entries(stored).flatMap(([name, value]) =>
    value ? [{ name, value }] : [],
  );
}

/** Runs in the page, and notes what a test could otherwise miss on a slow machine. */
function keepRecords() {
  window.toasts = [];
  new MutationObserver((changes) => {
    for (const { target, addedNodes } of changes)
      if (target === document.querySelector("body > [aria-live]"))
        addedNodes.forEach(({ textContent }) =>
          window.toasts.push(textContent),
        );
  }).observe(document, { subtree: true, childList: true });

  window.WebSocket = class extends WebSocket {
    constructor(...address) {
      super(...address);
      window.lastSocket = this;
    }
  };
}

/** A toast lasts a few seconds, so this looks among all that the page has shown. */
export const expectToast = (page: Page, text: string) =>
  expect
    .poll(() => page.evaluate(() => window.toasts))
    .toContainEqual(expect.stringContaining(text));

/** An event sent before this is lost: the app refetches, but never hears why something changed. */
export const untilSocketOpen = (page: Page) =>
  page.waitForFunction(() => window.lastSocket?.readyState === 1);

export async function openPhone(
  browser: Browser,
  origin: string,
  phone: Phone,
  onContext: (context: BrowserContext) => void,
) {
  const context = await browser.newContext({
    baseURL: origin,
    viewport: phone.viewport ?? { width: 390, height: 844 },
    timezoneId: phone.timezone ?? "Europe/London",
    locale: phone.locale ?? "en-GB",
    colorScheme: phone.scheme ?? "light",
    serviceWorkers: phone.serviceWorkers ?? "block",
    reducedMotion: "reduce",
    permissions: phone.at ? ["geolocation"] : [],
    geolocation: phone.at && {
      latitude: phone.at.lat,
      longitude: phone.at.lng,
    },
    storageState: {
      cookies: [],
      origins: [{ origin, localStorage: storedOnDevice(phone) }],
    },
  });
  onContext(context);
  await context.addInitScript(keepRecords);
  const page = await context.newPage();
  await phone.prepare?.(page);
  await page.goto(`/app${phone.path ?? "/"}`);
  return page;
}
