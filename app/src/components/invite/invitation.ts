import {msg} from '@lingui/core/macro';
import {renderSVG} from 'uqr';

import {LANGUAGES, type Language, translatorFor} from 'src/i18n';

const STEPS = [
  msg`Scan the code with your phone's camera.`,
  msg`Sign in with your phone number or e-mail, and allow location.`,
  msg`Walk on site and start your shift.`,
];

/** Fits both Letter and A4. The code takes whatever height the words leave. */
const STYLE = `
  @page {margin: 14mm}
  body {display: flex; flex-direction: column; height: 245mm}
  body {max-width: 180mm; margin: auto; font: 15pt/1.35 system-ui, sans-serif; color: #000}
  h1, .address {text-align: center; overflow-wrap: anywhere}
  h1 {margin: 0; font-size: 32pt; line-height: 1.15}
  h2 {margin: 0; font-size: 20pt; line-height: 1.2}
  svg {flex: 1; min-height: 0}
  .address {margin: 0 0 8mm; font-size: 18pt; font-weight: 600}
  main {display: flex; gap: 10mm; padding-top: 6mm; border-top: 2pt solid}
  section {flex: 1}
  ol {margin: 4mm 0; padding-left: 1.3em}
  li {margin-bottom: 2mm}
  section p {margin: 0; font-size: 11pt}`;

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"]/g, char => `&#${char.charCodeAt(0)};`);

/** Level Q still reads with a quarter of the code torn or muddy. The standard asks for a border of 4. */
export const qrCodeSvg = (address: string): string => renderSVG(address, {ecc: 'Q', border: 4});

function instructions(language: Language): string {
  const words = translatorFor(language);
  return `<section lang="${language}">
    <h2>${words._(msg`Get on the radio`)}</h2>
    <ol>${STEPS.map(step => `<li>${words._(step)}</li>`).join('')}</ol>
    <p>${words._(msg`There is no join code: you join by being here. The foreman may have to approve you.`)}</p>
  </section>`;
}

/** One page for the gate, in every language. */
export const posterHtml = (siteName: string, address: string): string => `<!doctype html>
  <html>
    <head><meta charset="utf-8"><title>Jobsite Push Talk</title><style>${STYLE}</style></head>
    <body>
      <h1>${escapeHtml(siteName)}</h1>
      ${qrCodeSvg(address)}
      <p class="address">${escapeHtml(address)}</p>
      <main>${LANGUAGES.map(instructions).join('')}</main>
    </body>
  </html>`;

/** A message for the crew's chat, in every language. */
export function invitation(siteName: string, address: string): string {
  const line = msg`Open this to get on the radio at ${siteName}.`;
  return [...LANGUAGES.map(language => translatorFor(language)._(line)), address].join('\n');
}
