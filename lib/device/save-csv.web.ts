import { MINUTE } from "@/shared/durations";

export async function saveCsv(name: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
  link.download = name;
  link.click();
  // Safari reads the file only after it has asked whether to download it.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
