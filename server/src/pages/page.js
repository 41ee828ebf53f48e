import Negotiator from 'negotiator';
import { WORDS } from './words.js';

const PROVIDER_TITLES = { github: 'GitHub', google: 'Google', apple: 'Apple' };

const STYLE = `
  html { color-scheme: dark; min-height: 100%; font: 17px/1.5 system-ui, sans-serif; color: #e2e3d8;
    background: #0f110d radial-gradient(140% 480px at 10% 0, #37422d, #0f110d) no-repeat; }
  main { max-width: 440px; margin: 0 auto; padding: 48px 12px; }
  h1 { font-size: 30px; line-height: 1.2; color: #b1d18a; }
  a, button { display: block; box-sizing: border-box; width: 100%; margin-top: 12px; padding: 12px;
    border: 1px solid #ffffff24; border-radius: 26px; background: #ffffff12; color: inherit;
    font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
  button { background: #ffb4ab; color: #690005; }`;

const startAgain = (words) => `<a href="/delete-account">${words.startAgain}</a>`;

const CONTROLS = {
  deletion: (words, { providers }) =>
    providers
      .map((id) => `<a href="/delete-account/${id}">${words.signInWith} ${PROVIDER_TITLES[id]}</a>`)
      .join(''),
  confirm: (words) => `<form method="post"><button>${words.deleteForGood}</button></form>`,
  noAccount: startAgain,
  notDeleted: startAgain,
};

/** Sends a page in the browser's language. Nothing from the request is ever written into it. */
export function sendPage(reply, name, details) {
  const language = new Negotiator(reply.request).language(Object.keys(WORDS)) ?? 'en';
  const words = WORDS[language];
  const [title, ...paragraphs] = words[name];

  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
<main>
  <h1>${title}</h1>
  ${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('')}
  ${CONTROLS[name]?.(words, details) ?? ''}
</main>
</html>`);
}
