import escapeHtml from 'escape-html';
import { PRODUCT } from './wording';

export interface Html {
  readonly markup: string;
}

/** Escapes everything put into it, except other `html`. */
export function html(parts: TemplateStringsArray, ...values: (string | number | Html | Html[])[]): Html {
  const filled = values.map((value) =>
    [value]
      .flat()
      .map((item) => (typeof item === 'object' ? item.markup : escapeHtml(String(item))))
      .join(''),
  );
  return { markup: String.raw({ raw: parts }, ...filled) };
}

const STYLE = `
:root { color-scheme: light dark; --page: #f2f2f6; --card: #fff; --text: #1b1b20; --muted: #5f5f6a; --line: #e2e2e8;
  --accent: #5a3fd1; --good: #096b32; --fair: #855000; --poor: #b71c24; }
@media (prefers-color-scheme: dark) {
  :root { --page: #121214; --card: #1d1d21; --text: #f5f5f7; --muted: #a3a3ae; --line: #2e2e34;
    --accent: #ab9bff; --good: #52cc7a; --fair: #f2b544; --poor: #ff7b7b; }
}
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
main { max-width: 32rem; margin: 0 auto; padding: 2rem 1rem; }
h1 { margin: 0.25rem 0 1rem; font-size: 1.875rem; line-height: 1.2; }
h2, .label { margin: 0; color: var(--muted); font-size: 0.75rem; font-weight: 600; letter-spacing: 0.06em;
  text-transform: uppercase; }
p { margin: 0.5rem 0; }
section { margin: 1rem 0; padding: 1rem; border-radius: 14px; background: var(--card); }
ul { margin: 0.75rem 0 0; padding: 0; list-style: none; }
li { display: flex; gap: 1rem; align-items: center; padding: 0.75rem 0; border-top: 1px solid var(--line); }
li:last-child { padding-bottom: 0; }
.figure { font-size: 2rem; font-weight: 700; }
li .figure { flex: 0 0 1.5rem; }
.A, .B { color: var(--good); } .C, .D { color: var(--fair); } .F { color: var(--poor); }
.muted { display: block; color: var(--muted); font-size: 0.875rem; }
button, a { display: block; box-sizing: border-box; width: 100%; padding: 0.75rem; border: 0; border-radius: 12px;
  color: var(--accent); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
button { background: var(--accent); color: var(--card); }
form { margin: 0 0 0.5rem; }
button:active, a:active { opacity: 0.7; }
`;

export function page(title: string, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · ${PRODUCT}</title>
        ${{ markup: `<style>${STYLE}</style>` }}
      </head>
      <body>
        <main>
          <p class="label">${PRODUCT}</p>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.markup;
}
