import sharp from 'sharp';

const [RED, YELLOW, GREEN, TEAL, BLUE, WOOD, CREAM, INK] =
  '#d2603f #f2b84b #5c9a62 #3f8494 #5b7fc0 #c08f5c #fffaf0 #33302b'.split(' ');

const path = (d, fill = 'none') => `<path d="${d}" fill="${fill}"/>`;
const box = (x, y, width, height, fill, corner = 10) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;
const disc = (x, y, r, fill = 'none') => `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
const moved = (transform, parts) => `<g transform="${transform}">${parts.join('')}</g>`;

const lamp = [
  path('M400 280v205M445 280v55'),
  path('M330 505q70-60 140 0z', WOOD),
  path('M335 100h130l65 180H270z', YELLOW),
];
const chair = [
  path('M300 430l-15 75M500 430l15 75'),
  box(285, 130, 230, 240, TEAL, 60),
  box(280, 345, 240, 90, '#6db0bd', 24),
  box(230, 280, 65, 155, TEAL, 30),
  box(505, 280, 65, 155, TEAL, 30),
  path('M360 210v4M440 210v4M400 265v4'),
];
const books = [
  box(230, 190, 85, 315, RED),
  box(315, 130, 100, 375, YELLOW),
  path('M420 225l75-20 80 280-75 20z', GREEN),
  box(340, 190, 50, 80, CREAM, 4),
  path('M252 250h42M252 450h42M340 450h50M462 280l28-8'),
];
const plant = [
  path('M400 380V230M400 380l-60-80M400 380l65-70'),
  path('M400 260c-80-50-50-140 0-180 50 40 80 130 0 180z', GREEN),
  path('M350 315c-90 10-130-60-125-125 70-5 135 40 125 125z', '#84b873'),
  path('M455 320c-5-90 60-125 125-115 0 70-45 125-125 115z', '#84b873'),
  path('M330 400h140l-20 105H350z', RED),
  box(315, 370, 170, 38, RED),
];
const bear = [
  ...[325, 475].map((x) => disc(x, 145, 36, WOOD) + disc(x - (400 - x) / 2, 345, 38, WOOD)),
  disc(400, 390, 105, WOOD),
  disc(400, 400, 55, CREAM),
  ...[305, 495].map((x) => disc(x, 462, 44, WOOD)),
  disc(400, 215, 92, WOOD),
  disc(400, 245, 34, CREAM),
  ...[362, 438].map((x) => disc(x, 195, 5, INK)),
  disc(400, 237, 7, INK),
  path('M350 290l100 44v-44l-100 44z', RED),
];
const jacket = [
  path('M400 130c0-25 30-25 25-45s-40-15-42 0'),
  path('M335 145l-85 45-55 210 62 15 43-135v190h200V280l43 135 62-15-55-210-85-45z', RED),
  path('M335 145q65-35 130 0l-65 70z', CREAM),
  path('M400 215v255M330 380h40M430 380h40'),
];

/** The colour of the wall, and what stands before it. */
const drawings = {
  lamp: ['#dfe8d8', ...lamp],
  chair: ['#f6e0c8', ...chair],
  books: ['#dbe3f0', ...books],
  plant: ['#f7ecd0', ...plant],
  bear: ['#d7ebe8', ...bear],
  jacket: ['#e3e6ee', ...jacket],
  teapot: [
    '#efe0ea',
    path('M510 300c130-30 120 150 0 140'),
    path('M295 440c-70-20-60-110-110-150 70-15 70 50 115 55z', RED),
    disc(400, 220, 20, YELLOW),
    path('M310 505c-75-130-10-265 90-265s165 135 90 265z', RED),
    path('M325 285h150'),
    ...[345, 400, 455].map((x) => disc(x, 390, 14, CREAM)),
  ],
  bicycle: [
    '#fbe9b9',
    ...[260, 540].map((x) => disc(x, 410, 95, CREAM)),
    `<g stroke="${RED}" stroke-width="16">${path('M260 410l90-130h150L390 410zM390 410l-55-170M540 410l-60-195')}</g>`,
    path('M445 200l40 12 35-22'),
    box(295, 222, 80, 22, INK),
    disc(390, 410, 22, YELLOW),
  ],
  guitar: [
    '#d9e6f2',
    moved('rotate(22 400 400)', [
      path('M400 240c-90 0-85 65-65 100-70 70-40 165 65 165s135-95 65-165c20-35 25-100-65-100z', YELLOW),
      box(384, 90, 32, 230, WOOD, 2),
      box(374, 45, 52, 65, RED),
      disc(400, 345, 30, INK),
      path('M365 435h70'),
    ]),
  ],
  radio: [
    '#f5dcd4',
    path('M500 260l70-140M320 260v-45h160v45'),
    box(210, 260, 380, 245, GREEN, 36),
    disc(320, 382, 72, CREAM),
    path('M285 352h70M272 382h96M285 412h70'),
    box(425, 305, 130, 60, CREAM),
    path('M470 305v35'),
    ...[452, 528].map((x) => disc(x, 430, 24, YELLOW)),
  ],
  pram: [
    '#e5ecd3',
    path('M540 290l30-110h50M310 455l150-70M490 455l-150-70'),
    path('M220 280h325c0 90-60 120-160 120s-165-30-165-120z', BLUE),
    path('M220 280c0-100 70-160 170-160v160zM390 280L275 160', '#9db6e4'),
    ...[305, 495].map((x) => disc(x, 458, 47, CREAM) + disc(x, 458, 6, INK)),
  ],
  drawers: [
    '#dfeae6',
    path('M270 470v35M530 470v35'),
    box(240, 215, 320, 255, WOOD),
    ...[238, 312, 386].map((y) => box(265, y, 270, 60, CREAM, 6) + disc(400, y + 30, 6, INK)),
    path('M295 215c-25-45 5-55 5-85h30c0 30 30 40 5 85z', TEAL),
  ],
  pot: [
    '#f8e6cf',
    path('M350 200c-25-35 25-50 0-85M450 200c-25-35 25-50 0-85'),
    box(205, 355, 390, 30, INK),
    box(375, 235, 50, 35, YELLOW),
    path('M255 320h290v140q0 45-45 45H300q-45 0-45-45z', BLUE),
    path('M245 320q155-110 310 0z', '#9db6e4'),
  ],
  boots: [
    '#dde5f3',
    ...[-90, 90].map((x) =>
      moved(`translate(${x} 0)`, [
        path('M305 190h115v200c70 15 85 45 85 90H305z', YELLOW),
        box(300, 478, 210, 27, RED),
        box(298, 170, 129, 38, RED),
      ]),
    ),
  ],
  study: [
    '#f6e0c8',
    moved('translate(-130 101) scale(.8)', lamp),
    moved('translate(80 101) scale(.8)', chair),
    moved('translate(470 277) scale(.45)', books),
  ],
  nursery: [
    '#d7ebe8',
    moved('translate(-60 60) scale(.8)', jacket),
    moved('translate(290 152) scale(.7)', bear),
  ],
  garden: [
    '#f7ecd0',
    ...[-40, 400].map((x) => moved(`translate(${x} 227) scale(.55)`, plant)),
    moved('translate(80 101) scale(.8)', plant),
  ],
};

/** A JPEG of a household thing. */
export function drawing(name: keyof typeof drawings = 'lamp', width = 800) {
  const [wall, ...parts] = drawings[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 800 600">
    ${box(0, 0, 800, 600, wall, 0)}<g opacity=".5">${disc(400, 290, 235, 'white')}</g>
    <g opacity=".1">${box(0, 470, 800, 130, INK, 0)}<ellipse cx="400" cy="510" rx="210" ry="18"/></g>
    <g stroke="${INK}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">${parts.join('')}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
