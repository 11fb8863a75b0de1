import type { Browser, BrowserContext, Page } from "@playwright/test";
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
  /** Runs before the app loads, to install routes or a wrong clock. */
  prepare?: (page: Page) => Promise<unknown>;
};

function storedOnDevice({ as, language }: Phone) {
  const stored = {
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
  await context.route(
    ({ hostname }) => hostname !== "127.0.0.1",
    (route) => route.abort(),
  );
  const page = await context.newPage();
  await phone.prepare?.(page);
  await page.goto(`/app${phone.path ?? "/"}`);
  return page;
}
