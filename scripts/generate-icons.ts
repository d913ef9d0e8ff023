// Draws the app's mark, the box from Welcome's drawing with a heart rising out of it, in every size that is asked for.
import sharp from 'sharp';

const GREEN = '#1B7F4B';
const INK = '#1E211C';
const AMBER = '#FCEBC6';
const DEEP_AMBER = '#F5CB73';
const WHITE = '#FFFFFF';

// On a square of 100, centred, and within a circle of radius 50.
const BOX = 'M24 56h52v28a4 4 0 0 1-4 4H28a4 4 0 0 1-4-4z';
const FLAPS = 'M24 56l-13-11 7-7 18 18zM76 56l13-11-7-7-18 18z';
const HANDLE = 'M43 68h14';
const HEART = 'M50 46C16 26 33 3 50 19 67 3 84 26 50 46z';
const ROUND = 'stroke-linecap="round" stroke-linejoin="round"';

const mark = `<g stroke="${INK}" stroke-width="3.5" ${ROUND}>
  <path d="${FLAPS}" fill="${DEEP_AMBER}"/><path d="${BOX}" fill="${AMBER}"/><path d="${HANDLE}"/>
  <path d="${HEART}" fill="${WHITE}"/></g>`;

/** Android keeps only the outline of a themed icon and of a notification's, and colours it itself. */
const silhouette = `<mask id="shape"><g ${ROUND}>
  <path d="${FLAPS}${HEART}" fill="white" stroke="white" stroke-width="3.5"/>
  <path d="${BOX}" fill="white" stroke="white" stroke-width="3.5"/>
  <path d="${HANDLE}" stroke="black" stroke-width="5"/></g></mask>
  <rect width="100" height="100" fill="${WHITE}" mask="url(#shape)"/>`;

const ground = (corner: number): string => `<rect width="100" height="100" rx="${corner}" fill="${GREEN}"/>`;
const scaled = (shape: string, share: number): string =>
  `<g transform="translate(50 50) scale(${share}) translate(-50 -50)">${shape}</g>`;

const square = ground(0) + scaled(mark, 0.8);
const rounded = ground(22) + scaled(mark, 0.8);

// A launcher may crop an adaptive icon to 61% of its width, and a maskable one to 80%.
const pictures: [path: string, side: number, drawing: string][] = [
  ['assets/icon.png', 1024, square],
  ['assets/adaptive-icon.png', 1024, scaled(mark, 0.54)],
  ['assets/monochrome-icon.png', 1024, scaled(silhouette, 0.54)],
  ['assets/notification-icon.png', 96, silhouette],
  ['assets/splash.png', 1024, ground(50) + scaled(mark, 0.72)],
  ['public/icons/favicon.png', 48, ground(22) + scaled(mark, 0.95)],
  ['public/icons/apple-touch-icon.png', 180, square],
  ['public/icons/icon-192.png', 192, rounded],
  ['public/icons/icon-512.png', 512, rounded],
  ['public/icons/maskable-512.png', 512, ground(0) + scaled(mark, 0.68)],
];

for (const [path, side, drawing] of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">${drawing}</svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (drawing === square) picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(`apps/mobile/${path}`);
}
