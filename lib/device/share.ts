import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

export const copyText = (text: string): Promise<boolean> =>
  setStringAsync(text);

/** False where there is no share sheet, as in most desktop browsers; offer `copyText` then. */
export async function shareText(message: string): Promise<boolean> {
  try {
    await Share.share({ message });
    return true;
  } catch (error) {
    // Browsers report a closed sheet as an error.
    return error instanceof Error && error.name === "AbortError";
  }
}
