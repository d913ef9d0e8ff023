import sharp from 'sharp';

const shapes = {
  lamp: [
    '#dfe8d8',
    '<path d="M400 290v210M330 505h140"/><path d="M335 110h130l65 180H270z" fill="#f2b84b"/>',
  ],
  chair: [
    '#f3dfcb',
    '<path d="M305 400v115M495 400v115"/><rect x="300" y="110" width="200" height="230" rx="40" fill="#3f7d8c"/><rect x="265" y="330" width="270" height="75" rx="30" fill="#5aa0b0"/>',
  ],
  books: [
    '#dbe3f0',
    '<path d="M240 170h90v330h-90z" fill="#c8553d"/><path d="M330 120h100v380H330z" fill="#f2b84b"/><path d="M430 210l75-20 80 290-75 20z" fill="#4f8f5b"/><path d="M355 190h50M262 240h46"/>',
  ],
  teapot: [
    '#efe2ee',
    '<path d="M520 290c130-20 110 150-10 140M285 380l-90-110" fill="none"/><path d="M300 490c-70-130 0-260 100-260s170 130 100 260z" fill="#c8553d"/><circle cx="400" cy="205" r="24" fill="#f2b84b"/>',
  ],
};

/** A JPEG of a household thing. */
export function drawing(name: keyof typeof shapes = 'lamp', width = 800) {
  const [ground, shape] = shapes[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 800 600"><rect width="800" height="600" fill="${ground}"/><g stroke="#2b2a28" stroke-width="12" stroke-linecap="round" stroke-linejoin="round">${shape}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
