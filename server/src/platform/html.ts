import escapeHtml from 'escape-html';

/** Markup that is already safe to send. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = string | number | Html | Html[];

/** A template tag that escapes every value but other `html` results. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  const render = (part: Part): string => {
    if (Array.isArray(part)) return part.map(render).join('');
    return part instanceof Html ? part.markup : escapeHtml(String(part));
  };
  return new Html(String.raw({ raw: literals }, ...parts.map(render)));
}

const STYLE = new Html(`<style>
  body { margin: 0; background: #f5f5f5; color: #212121; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 32rem; margin: auto; padding: 16px; overflow-wrap: anywhere }
  h1 { font-size: 28px; line-height: 1.2 } h2 { font-size: 18px; margin: 0 }
  section { background: #fff; border-radius: 12px; padding: 16px; margin: 16px 0 }
  a { color: #1765cc } small { color: #616161 } pre { font: inherit; white-space: pre-wrap; margin: 8px 0 0 }
  label { display: block; margin-top: 12px; font-weight: 600 }
  input, select, button { box-sizing: border-box; width: 100%; min-height: 48px; padding: 12px; border-radius: 12px; font: inherit }
  input, select { border: 1px solid #757575; background: #fff }
  button { margin-top: 20px; border: 0; background: #1a73e8; color: #fff; font-weight: 600 }
  .notice { background: #fff0e5; color: #a84300; font-weight: 600 }
</style>`);

/** For the few pages that live outside the app. */
export function plainPage(
  title: string,
  content: Html,
  head: Html = html``,
): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE}${head}
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}
