import { launchImageLibraryAsync } from "expo-image-picker";

/** Undefined if the person backs out. The system's picker needs no permission. */
export async function pickPhoto(): Promise<ArrayBuffer | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.8,
    // On phones this is always JPEG, where the file itself may be HEIC, which the server cannot read.
    base64: true,
  });
  const encoded = assets?.[0]?.base64;
  return encoded
    ? Uint8Array.from(atob(encoded), (byte) => byte.charCodeAt(0)).buffer
    : undefined;
}
