import type { Printable } from '@frostlane/core';
import { logo, toImageUrl } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { pageStyle } from './style';

interface Page {
  /** Also names the file, so it must hold no text of a user's. */
  title: string;
  subtitle: ReactNode;
  body: ReactNode;
  footer: ReactNode;
  /** Rules beyond those of `pageStyle`. */
  style?: string;
}

const LOADS_NOTHING = "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:";

/** A4 under the letterhead. Put users' text in `<bdi>`, so that right-to-left text keeps to its place. */
export function printablePage({ title, subtitle, body, footer, style = '' }: Page): Printable {
  const markup = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta httpEquiv="Content-Security-Policy" content={LOADS_NOTHING} />
        <title>{title}</title>
        <style>{pageStyle(title) + style}</style>
      </head>
      <body>
        <header>
          <img src={toImageUrl(logo)} alt="" width={42} height={42} />
          <strong>Frostlane</strong>
          <div>
            <h1>{title}</h1>
            <p className="muted">{subtitle}</p>
          </div>
        </header>
        <main>{body}</main>
        <footer>{footer}</footer>
      </body>
    </html>,
  );
  return { html: `<!doctype html>${markup}`, fileName: `Frostlane-${title.replaceAll(' ', '-')}.pdf` };
}
