import { t } from "@/lib/i18n";
import { copyText } from "./share";
import { showToast } from "./toast";

export async function copyAndTell(text: string): Promise<void> {
  const copied = await copyText(text).catch(() => false);
  showToast(t(copied ? "common.copied" : "errors.unexpected"));
}
