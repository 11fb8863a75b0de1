/** Opens the system's share sheet, from which the file can be saved, mailed or opened. */
export async function saveCsv(name: string, text: string): Promise<void> {
  const { File, Paths } = await import("expo-file-system");
  const { shareAsync } = await import("expo-sharing");
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
}
