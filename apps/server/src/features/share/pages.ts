// What anyone with a link may see: photo, text, town and progress. Never a name, a pin or a street.
import type { Language } from '@free-goods/domain/accounts';
import type { Campaign } from '@free-goods/domain/campaigns';
import type { Gift } from '@free-goods/domain/gifts';
import { locales } from '@free-goods/domain/notifications';
import { renderSVG } from 'uqr';
import { html, Markup } from './html';
import { style } from './style';
import { wordings } from './wording';

const MAX_TITLE = 80;
/** Past these, a poster's text is set smaller, to stay on one sheet. */
const ROOMY = { goal: 400, items: 8 };

export interface Visit {
  language: Language;
  publicUrl: string;
  /** Such as `gifts/<id>`. */
  path: string;
}

interface Preview {
  title: string;
  description: string;
  photo?: string | null;
}

function page(
  { language, publicUrl, path }: Visit,
  { title, description, photo }: Preview,
  body: Markup,
  look = '',
): Markup {
  return html`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title}</title>
<meta property="og:type" content="website">
<meta property="og:site_name" content="Free Goods">
<meta property="og:url" content="${publicUrl}/share/${path}">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${description}">
${photo && html`<meta property="og:image" content="${publicUrl}/photos/${photo}">`}
<style>${style}</style>
</head>
<body class="${look}"><header>Free Goods</header>${body}</body>
</html>`;
}

function openPage(visit: Visit, preview: Preview, content: Markup, link?: Markup): Markup {
  const t = wordings[visit.language];
  const notice = new URLSearchParams({ link: `${visit.publicUrl}/share/${visit.path}` });
  return page(
    visit,
    preview,
    html`<main>${preview.photo && html`<img src="/photos/${preview.photo}" alt="">`}${content}
<a class="action" href="/app/${visit.path}">${t.open}</a></main>
<footer>${link}<a href="/app/notice?${String(notice)}">${t.report}</a></footer>`,
  );
}

export function closedPage(visit: Visit): Markup {
  const { closed, browse } = wordings[visit.language];
  return page(
    visit,
    { title: closed, description: browse },
    html`<main><h1>${closed}</h1><a class="action" href="/app/">${browse}</a></main>`,
  );
}

export function giftPage(visit: Visit, { description, photos, location, state }: Gift): Markup {
  const t = wordings[visit.language];
  const where = `${state === 'reserved' ? t.reserved : t.gift} · ${location.town}`;
  const letters = Array.from(description.replace(/\s+/g, ' '));
  const title = letters.length > MAX_TITLE ? `${letters.slice(0, MAX_TITLE).join('')}…` : letters.join('');
  return openPage(
    visit,
    { title, description: where, photo: photos[0] },
    html`<h1 class="tag">${where}</h1><p class="lead">${description}</p>`,
  );
}

function campaignParts(
  { language }: Visit,
  { title, goal, items, location, endAt, progress, coverPhoto }: Campaign,
) {
  const t = wordings[language];
  const end = new Date(endAt).toLocaleDateString(locales[language], { dateStyle: 'long', timeZone: 'UTC' });
  const open = items.filter(({ quantityOpen }) => quantityOpen > 0);
  return {
    preview: { title, description: `${t.campaign} ${location.town} · ${progress}%`, photo: coverPhoto },
    story: html`<h1>${title}</h1><p class="muted">${location.town} · ${t.until} ${end}</p>
<p class="${goal.length > ROOMY.goal || goal.split('\n').length > 4 ? 'long' : ''}">${goal}</p>`,
    needs:
      open.length > 0 &&
      html`<h2>${t.needed}</h2>
<ul class="${open.length > ROOMY.items && 'long'}">${open.map(({ name, quantityOpen }) => html`<li>${quantityOpen} × ${name}</li>`)}</ul>`,
  };
}

export function campaignPage(visit: Visit, campaign: Campaign): Markup {
  const { preview, story, needs } = campaignParts(visit, campaign);
  const progress = html`<label><progress max="100" value="${campaign.progress}"></progress> <b>${campaign.progress}%</b></label>`;
  const poster = html`<a href="/share/${visit.path}/poster?language=${visit.language}">${wordings[visit.language].poster}</a>`;
  return openPage(visit, preview, html`${story}${progress}${needs}`, poster);
}

export function posterPage(visit: Visit, campaign: Campaign): Markup {
  const t = wordings[visit.language];
  const { preview, story, needs } = campaignParts(visit, campaign);
  const address = `${visit.publicUrl}/share/${visit.path}`;
  const code = new Markup(renderSVG(address, { ecc: 'M', border: 4 }));
  return page(
    visit,
    preview,
    html`<main>${story}${needs}<h2>${t.scan}</h2><div role="img" aria-label="QR">${code}</div>
<p class="long">${address}</p><p class="hint muted">${t.print}</p></main>`,
    'poster',
  );
}
