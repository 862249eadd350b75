import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { type HttpServer, sendHtml, startHttpServer } from './httpServer';
import { findSignInCode, type Inbox, type ReceivedMail } from './mockSmtp';

const STYLE_SHEET = `
  body { font: 16px system-ui; max-width: 640px; margin: 32px auto; padding: 0 16px; color: #2a2a2a }
  article { background: #f5f5f5; border-radius: 12px; padding: 16px; margin: 16px 0 }
  h2 { font-size: 17px; margin: 0 }
  output { display: block; font-size: 32px; font-weight: 700; letter-spacing: 4px; margin-bottom: 8px }
  iframe { width: 100%; height: 520px; border: 0; margin-top: 8px; background: #fff }`;

function MailEntry({ mail }: { mail: ReceivedMail }): ReactElement {
  const code = findSignInCode(mail);
  return (
    <article>
      <h2>{mail.subject}</h2>
      <p>
        To {mail.recipient} at {mail.receivedAt.toLocaleTimeString()}
      </p>
      {code && <output>{code}</output>}
      <details open={!code}>
        <summary>Message</summary>
        <iframe
          title={mail.subject}
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          srcDoc={`<base target="_blank">${mail.html}`}
        />
      </details>
    </article>
  );
}

function InboxPage({ mails }: { mails: ReceivedMail[] }): ReactElement {
  return (
    <html lang="en">
      <head>
        <title>Development inbox</title>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <style>{STYLE_SHEET}</style>
      </head>
      <body>
        <h1>Development inbox</h1>
        <a href="/">Refresh</a>
        {mails.length === 0 && (
          <p>No mail yet. Ask for a sign-in code in the app.</p>
        )}
        {mails.map((mail, index) => (
          <MailEntry key={index} mail={mail} />
        ))}
      </body>
    </html>
  );
}

export function startInboxPage(
  port: number,
  inbox: Inbox,
): Promise<HttpServer> {
  return startHttpServer(port, (_request, response) =>
    sendHtml(
      response,
      `<!doctype html>${renderToStaticMarkup(<InboxPage mails={inbox.mails} />)}`,
    ),
  );
}
