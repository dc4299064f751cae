import {createServer} from 'node:http';
import escapeHtml from 'escape-html';
import {HOST} from './stack/environment.mjs';

const STYLE = `
  body { max-width: 680px; margin: 24px auto; padding: 0 16px; font: 15px system-ui, sans-serif }
  summary { padding: 12px 0; border-top: 1px solid #ccc; cursor: pointer }
  iframe { width: 100%; height: 560px; border: 0 }`;

function renderEmail({recipient, subject, html}, index) {
  return `
    <details ${index === 0 ? 'open' : ''}>
      <summary><strong>${escapeHtml(subject)}</strong> to ${escapeHtml(recipient)}</summary>
      <iframe loading="lazy" srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe>
    </details>`;
}

/** Serves a page with the emails of `inbox`, newest first. */
export function startInboxPage(port, inbox) {
  return createServer((_, response) => {
    const emails = inbox.emails.toReversed().map(renderEmail).join('') || 'No email yet.';
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(
      `<!doctype html><title>Inbox</title><style>${STYLE}</style><h1>Inbox</h1>${emails}`,
    );
  }).listen(port, HOST);
}
