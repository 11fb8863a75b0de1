import fs from "node:fs";

export function syncDescriptor(descriptor: number): void {
  // Windows cannot sync a folder, and needs no such call.
  if (process.platform === "win32" && fs.fstatSync(descriptor).isDirectory()) {
    return;
  }
  fs.fsyncSync(descriptor);
}

/** Puts a file's bytes, or a folder's list of names, safely on disk. */
export function syncPath(path: string): void {
  const descriptor = fs.openSync(path, fs.statSync(path).isFile() ? "r+" : "r");
  try {
    syncDescriptor(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}
