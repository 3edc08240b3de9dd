import escapeHtml from 'escape-html';
import { i18n, isRightToLeft } from '../localization';

const STYLE = `
  body { font: 15px/1.5 system-ui, sans-serif; max-width: 34em; margin: 2em auto; padding: 0 1em }
  h1, h2, p { margin: 0 } h2 { font-size: 1em }
  section { padding: 0.8em 0; border-top: 1px solid; break-inside: avoid } header { padding-bottom: 0.8em }
  div { display: flex; justify-content: space-between; gap: 2em } bdi { overflow-wrap: anywhere }`;

const tag = (name, text) => (text ? `<${name}>${escapeHtml(text)}</${name}>` : '');

function blockHtml({ heading, rows, remark }) {
  const body = rows.map(({ label, value }) => `<div>${tag('span', label)}${tag('bdi', value)}</div>`);
  return `<section>${tag('h2', heading)}${body.join('')}${tag('p', remark)}</section>`;
}

const blockText = ({ heading, rows, remark }) =>
  [heading, ...rows.map(({ label, value }) => `${label}: ${value}`), remark].filter(Boolean).join('\n');

// Gives a document for services/documents. A block is { heading, rows: [{ label, value }], remark }.
export function printable({ title: name, reference, blocks }) {
  const title = `${i18n.t('common.appName')} · ${name}`;
  return {
    title,
    text: [`${title}\n${reference}`, ...blocks.map(blockText)].join('\n\n'),
    html: `<!doctype html><html lang="${i18n.language}" dir="${isRightToLeft() ? 'rtl' : 'ltr'}">
      <head><meta charset="utf-8">${tag('title', title)}<style>${STYLE}</style></head>
      <body><header>${tag('h1', title)}${tag('p', reference)}</header>
      ${blocks.map(blockHtml).join('')}</body></html>`,
  };
}
