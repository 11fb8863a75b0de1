/** Renders the app's icons into assets/ and public/. Run with `npx tsx scripts/draw-icons.ts`. */
import { fileURLToPath } from "node:url";
import sharp from "sharp";

/** A house with a tick cut out of it, on a 100 by 100 canvas. */
const mark = (scale: number): string => `
  <mask id="tick">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M38.5 56.5l8.5 8.5 15.5-17" fill="none" stroke="#000" stroke-width="7"
      stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M50 22L77 44.5V75H23V44.5Z" fill="#fff" stroke="#fff" stroke-width="9"
      stroke-linejoin="round" mask="url(#tick)"/>
  </g>`;

const ground = (radius: number): string => `
  <linearGradient id="sage" x1="0" y1="1" x2="1" y2="0">
    <stop stop-color="#2C553B"/><stop offset="1" stop-color="#5E9A6F"/>
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#sage)"/>`;

const ICONS = [
  // The App Store refuses an icon with an alpha channel.
  { name: "icon", size: 1024, drawing: ground(0) + mark(0.92), opaque: true },
  // Launchers may crop all but the central 61%.
  { name: "adaptive-icon", size: 1024, drawing: mark(0.62) },
  { name: "splash-icon", size: 512, drawing: ground(23) + mark(0.92) },
  { name: "notification-icon", size: 96, drawing: mark(1.35) },
  { name: "favicon", size: 48, drawing: ground(23) + mark(1.1) },
];

/** For the web app's manifest and alerts. A palette keeps them small. */
const WEB_ICONS: typeof ICONS = [
  { name: "icon-192", size: 192, drawing: ground(23) + mark(0.92) },
  { name: "icon-512", size: 512, drawing: ground(23) + mark(0.92) },
  {
    name: "icon-maskable",
    size: 512,
    drawing: ground(0) + mark(0.8),
    opaque: true,
  },
  { name: "alert-badge", size: 96, drawing: mark(1.35) },
];

for (const icon of [...ICONS, ...WEB_ICONS]) {
  const { name, size, drawing, opaque } = icon;
  const forWeb = WEB_ICONS.includes(icon);
  const path = `../${forWeb ? "public" : "assets"}/${name}.png`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  const image = sharp(Buffer.from(svg));
  await (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9, palette: forWeb })
    .toFile(fileURLToPath(new URL(path, import.meta.url)));
}
