import { THEMES } from "@/constants/theme";

const SHOWN_FOR = 3500;

let region: HTMLElement | undefined;

/** Call it at start-up, since screen readers announce only changes to a live region that is there already. */
export function prepareToasts(): void {
  if (region) return;
  region = document.body.appendChild(document.createElement("div"));
  region.setAttribute("aria-live", "polite");
  region.style.cssText =
    "position:fixed;inset:auto 16px 96px;z-index:10000;display:flex;justify-content:center;pointer-events:none";
}

export function showToast(message: string): void {
  const { text, line, outline } = THEMES.dark.colors;
  const toast = document.createElement("div");
  toast.textContent = message;
  toast.style.cssText = `max-width:480px;padding:12px 18px;border-radius:14px;font:600 14px/20px system-ui,sans-serif;color:${text};background:${line};border:1px solid ${outline}`;
  region?.replaceChildren(toast);
  setTimeout(() => toast.remove(), SHOWN_FOR);
}
