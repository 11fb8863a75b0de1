import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Metadata } from "sharp";
import { providerPhotos, type ProviderRow } from "@/drizzle/schema";
import { LIMITS } from "@/shared/limits";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";
import { Failure, found, invalidField } from "../failure";
import { updateProfile } from "./profiles";

const SIDE_PIXELS = 512;
/** An 8-bit JPEG or PNG is shrunk as it is read, unless it is progressive. Anything else takes far more memory. */
const MAX_PIXELS = { streamed: 64_000_000, other: 13_000_000 };
const MAX_INPUT_SIDE = 16_384;
const MAX_WAITING_BYTES = 5 * LIMITS.photoBytes;

let loading: ReturnType<typeof loadSharp> | undefined;
let lastInLine: Promise<unknown> = Promise.resolve();
let waitingBytes = 0;

/** On first use, as it is large and most servers rarely need it. */
async function loadSharp() {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({
    operation: ["Jpeg", "Png", "Webp", "Nsgif", "Heif"].map(
      (format) => `VipsForeignLoad${format}Buffer`,
    ),
  });
  return sharp;
}

function refuseAsUnreadable(): never {
  throw invalidField("photo", "must be a JPEG, PNG, WebP, GIF or AVIF image");
}

function requireDecodable(header: Metadata): void {
  const { format, depth, isProgressive, width, height } = header;
  const maxPixels =
    (format === "jpeg" || format === "png") &&
    depth === "uchar" &&
    !isProgressive
      ? MAX_PIXELS.streamed
      : MAX_PIXELS.other;
  if (width * height > maxPixels || Math.max(width, height) > MAX_INPUT_SIDE)
    throw new Failure(
      "too_large",
      `A photo of this kind can have ${maxPixels / 1e6} megapixels, and ${MAX_INPUT_SIDE} pixels a side.`,
      "photo",
    );
}

async function reencode(upload: Buffer): Promise<Buffer> {
  const sharp = await (loading ??= loadSharp());
  if (upload.length === 0) refuseAsUnreadable();
  const photo = sharp(upload, {
    limitInputPixels: false,
    autoOrient: true,
    failOn: "error",
  });
  const header = await photo.metadata().catch(refuseAsUnreadable);
  requireDecodable(header);
  // Crop before enlarging: sharp scales and turns the whole picture first, and a thin one would fill gigabytes.
  const side = Math.min(SIDE_PIXELS, header.width, header.height);
  const { data, info } = await photo
    .resize(side, side)
    .flatten({ background: "white" })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsUnreadable);
  const { width, height, channels } = info;
  return sharp(data, { raw: { width, height, channels } })
    .resize(SIDE_PIXELS, SIDE_PIXELS)
    .jpeg()
    .toBuffer();
}

/**
 * Upright, square, and without the metadata, which can say where the photo was taken. One at a
 * time, which bounds the memory and leaves threads for checking passwords.
 */
export async function reencodePhoto(upload: Buffer): Promise<Buffer> {
  if (waitingBytes + upload.length > MAX_WAITING_BYTES)
    throw new Failure("rate_limited");
  waitingBytes += upload.length;
  const run = () =>
    reencode(upload).finally(() => (waitingBytes -= upload.length));
  const turn = lastInLine.then(run, run);
  lastInLine = turn;
  return turn;
}

export async function replacePhoto(
  tx: Tx,
  providerId: string,
  jpeg: Buffer,
): Promise<ProviderRow> {
  const id = randomUUID();
  const profile = await updateProfile(tx, providerId, { photoId: id });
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
