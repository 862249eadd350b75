import escapeHtml from 'escape-html';
import { type HttpServer, sendHtml, startHttpServer } from './httpServer';
import { findSignInCode, type Inbox, type ReceivedMail } from './mockSmtp';

const STYLE_SHEET = `
  body { font: 16px system-ui; max-width: 640px; margin: 32px auto; padding: 0 16px; color: #2a2a2a }
  article { background: #f5f5f5; border-radius: 12px; padding: 16px; margin: 16px 0 }
  h2 { font-size: 17px; margin: 0 }
  output { display: block; font-size: 32px; font-weight: 700; letter-spacing: 4px; margin-bottom: 8px }
  iframe { width: 100%; height: 520px; border: 0; margin-top: 8px; background: #fff }`;

function renderMail(mail: ReceivedMail): string {
  const code = findSignInCode(mail);
  const subject = escapeHtml(mail.subject);
  const message = escapeHtml(`<base target="_blank">${mail.html}`);
  return `<article>
    <h2>${subject}</h2>
    <p>To ${escapeHtml(mail.recipient)} at ${mail.receivedAt.toLocaleTimeString()}</p>
    ${code ? `<output>${code}</output>` : ''}
    <details ${code ? '' : 'open'}>
      <summary>Message</summary>
      <iframe title="${subject}" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${message}"></iframe>
    </details>
  </article>`;
}

function renderInbox(mails: ReceivedMail[]): string {
  return `<!doctype html><html lang="en">
    <title>Development inbox</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>${STYLE_SHEET}</style>
    <h1>Development inbox</h1>
    <a href="/">Refresh</a>
    ${mails.map(renderMail).join('') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}`;
}

export function startInboxPage(
  port: number,
  inbox: Inbox,
): Promise<HttpServer> {
  return startHttpServer(port, (_request, response) =>
    sendHtml(response, renderInbox(inbox.mails)),
  );
}
