import { LIMITS } from "@/shared/limits";

const MAX_ARRIVING_BYTES = 8 * LIMITS.photoBytes;

type Upload = { bytes: number; giveWay(): void };

/** Oldest first. */
const arriving = new Set<Upload>();
let arrivingBytes = 0;

function end(upload: Upload): void {
  if (arriving.delete(upload)) arrivingBytes -= upload.bytes;
}

/**
 * An upload is held in memory, so only so much may be on its way at once. Past that the oldest give
 * way: turning away the newest would let a few stalled ones keep everybody else out.
 */
export function trackUpload(giveWay: () => void): {
  grow(bytes: number): void;
  end(): void;
} {
  const upload = { bytes: 0, giveWay };
  arriving.add(upload);
  return {
    grow(bytes) {
      if (!arriving.has(upload)) return;
      upload.bytes += bytes;
      arrivingBytes += bytes;
      for (const oldest of arriving) {
        if (arrivingBytes <= MAX_ARRIVING_BYTES) break;
        end(oldest);
        oldest.giveWay();
      }
    },
    end: () => end(upload),
  };
}
