import { createHash } from 'node:crypto';
import { Markup } from './html';

// The colours are the app's.
export const style = new Markup(`
:root { color-scheme: light dark; --action: light-dark(#1b7f4b, #5fcb8e); --muted: light-dark(#5c6157, #b0b6a9); }
body { margin: 0 auto; max-width: 30rem; padding: 1rem; font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere;
  background: light-dark(#faf6ee, #171a16); color: light-dark(#1e211c, #f2f0e8); }
header { color: var(--action); font-size: 1.25rem; font-weight: 600; padding: .25rem 0 1rem; }
img { width: 100%; aspect-ratio: 4 / 3; object-fit: cover; border-radius: 1rem; }
h1 { font-size: 1.5rem; line-height: 1.25; margin: .25rem 0; }
h1.tag { width: fit-content; margin-top: .75rem; padding: .25rem .75rem; border-radius: 1rem; font-size: .875rem;
  background: light-dark(#e1f1e5, #1e3828); color: light-dark(#14603a, #9be3b8); }
.lead { font-size: 1.25rem; font-weight: 600; }
h2 { font-size: 1.125rem; margin-bottom: .25rem; }
p { white-space: pre-line; margin: .5rem 0; }
ul { margin: 0; padding-left: 1.25rem; }
label { display: flex; align-items: center; gap: .75rem; }
progress { flex: 1; appearance: none; height: .75rem; border: 0; border-radius: 1rem; overflow: hidden; background: light-dark(#e2daca, #3a4037); }
::-webkit-progress-bar { background: none; }
::-webkit-progress-value { background: var(--action); }
::-moz-progress-bar { background: var(--action); }
.muted, footer a { color: var(--muted); }
.action { display: block; margin: 1.5rem 0 .5rem; padding: .875rem; border-radius: .75rem; text-align: center; font-weight: 600;
  text-decoration: none; background: var(--action); color: light-dark(#fff, #0b2415); }
footer { display: flex; flex-wrap: wrap; justify-content: space-between; }
footer a { padding: .75rem 0; }
.poster { max-width: 180mm; color-scheme: light; background: #fff; text-align: center; }
.poster h1 { font-size: 2.25rem; }
.poster ul { margin: 0 auto; text-align: left; width: fit-content; }
.poster ul.long { columns: 3; font-size: .75rem; }
.poster p.long { font-size: .75rem; white-space: normal; }
.poster svg { width: 60mm; }
@page { margin: 12mm; }
@media print { .hint { display: none; } }
`);

const styleHash = createHash('sha256').update(style.text).digest('base64');

export const CONTENT_POLICY = `default-src 'none'; img-src 'self'; style-src 'sha256-${styleHash}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`;
