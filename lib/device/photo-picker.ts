import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { ApiFailure, failureText } from "@/lib/api/failure";
import type { Translate } from "@/lib/i18n";

/** A little more than the server keeps. */
const SHORTER_SIDE = 768;

/** Gives base64. It also turns HEIC, which the server cannot read, into JPEG. */
async function shrink(photo: ImagePickerAsset): Promise<string> {
  const { uri, width, height, mimeType } = photo;
  const { ImageManipulator, SaveFormat } =
    await import("expo-image-manipulator").catch(() => {
      throw new ApiFailure("unreachable");
    });
  const steps = ImageManipulator.manipulate(uri);
  try {
    // The picker gives 0 for a size that it could not read.
    if ((Math.min(width, height) || Infinity) > SHORTER_SIDE)
      steps.resize(
        width > height ? { height: SHORTER_SIDE } : { width: SHORTER_SIDE },
      );
    const image = await steps.renderAsync();
    const { base64 = "" } = await image.saveAsync({
      // As a JPEG, a logo's clear ground would turn black.
      format: mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: 0.85,
      base64: true,
    });
    image.release();
    return base64;
  } catch {
    throw new ApiFailure("invalid_request", "photo");
  } finally {
    steps.release();
  }
}

/** Small enough for a slow link, or undefined if the person backs out. The system's picker needs no permission. */
export async function pickPhoto(): Promise<ArrayBuffer | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (!assets?.[0]) return undefined;
  const bytes = atob(await shrink(assets[0]));
  return Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)).buffer;
}

export function photoFailureText(error: unknown, t: Translate): string {
  if (!(error instanceof ApiFailure) || error.field !== "photo")
    return failureText(error, t);
  return t(
    error.code === "too_large"
      ? "account.photo.tooManyPixels"
      : "account.photo.unreadable",
  );
}
