import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { providerPhotos, type ProviderRow } from "@/drizzle/schema";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";
import { found, invalidField } from "../failure";
import { lockProvider } from "./profiles";

const SIDE_PIXELS = 512;
const MAX_INPUT_PIXELS = 64_000_000;

/** Upright, square, and without the metadata, which can say where the photo was taken. */
export async function reencodePhoto(upload: Buffer): Promise<Buffer> {
  // Loaded on first use, as it is large and most servers rarely need it.
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({
    operation: ["Jpeg", "Png", "Webp", "Nsgif", "Heif"].map(
      (format) => `VipsForeignLoad${format}Buffer`,
    ),
  });
  try {
    return await sharp(upload, {
      limitInputPixels: MAX_INPUT_PIXELS,
      autoOrient: true,
      failOn: "error",
    })
      .resize(SIDE_PIXELS, SIDE_PIXELS)
      .flatten({ background: "white" })
      .jpeg()
      .toBuffer();
  } catch {
    throw invalidField(
      "photo",
      "must be a JPEG, PNG, WebP, GIF or AVIF image of at most 64 megapixels",
    );
  }
}

export async function replacePhoto(
  tx: Tx,
  providerId: string,
  jpeg: Buffer,
): Promise<ProviderRow> {
  const id = randomUUID();
  const profile = await lockProvider(tx, providerId, { photoId: id });
  await tx.db
    .insert(providerPhotos)
    .values({ id, providerId, jpeg })
    .onConflictDoUpdate({
      target: providerPhotos.providerId,
      set: { id, jpeg },
    });
  return profile;
}

export async function readPhoto(db: Db, id: string): Promise<Buffer> {
  const [photo] = await db
    .select()
    .from(providerPhotos)
    .where(eq(providerPhotos.id, id));
  return found(photo).jpeg;
}
