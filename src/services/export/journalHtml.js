import escapeHtml from 'escape-html';
import { COLORS } from '../../theme/colors.js';

const { textPrimary, textSecondary, primary, border, surface } = COLORS.light;

const STYLES = `
body { max-width: 42rem; margin: 2rem auto; padding: 0 1.25rem; background: ${surface};
  color: ${textPrimary}; font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere; }
h2 { margin-top: 3rem; }
h3, p, blockquote { margin: 0.4rem 0; white-space: pre-wrap; }
article { padding: 0.8rem 0; border-top: 1px solid ${border}; break-inside: avoid; }
blockquote { padding-left: 0.9rem; border-left: 3px solid ${primary}; }
small { display: block; color: ${textSecondary}; }
a { display: inline-block; margin-right: 1rem; color: ${primary}; }`;

/** Returns an element that holds `text` as text, or nothing when `text` is empty. */
export function renderText(tagName, text) {
  return text ? `<${tagName} dir="auto">${escapeHtml(text)}</${tagName}>` : '';
}

export function renderLink(href, label) {
  return href ? `<a href="${escapeHtml(href)}">${escapeHtml(label)}</a>` : '';
}

/** `fragments` are HTML, from the functions above. */
export function renderArticle(fragments) {
  return `<article>${fragments.join('')}</article>\n`;
}

/** The policy lets the page run no script and load nothing. */
export function renderDocumentStart(title) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>${STYLES}</style>
${renderText('h1', title)}
`;
}
