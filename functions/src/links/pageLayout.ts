import { createBrandMarkSvg } from '../../../domain/brand';
import { LEGAL_DOCUMENT_NAMES } from '../../../domain/legal/documents';
import { translate } from '../locales/translate';
import { html, type Html } from './html';
import { SCRIPT_ELEMENT, STYLE_ELEMENT } from './pageAssets';

export interface PageContent {
  title: string;
  body: Html;
}

/** `rootPath` leads from the page to the function's root, whose public URL is not known here. */
export function renderPage({ title, body }: PageContent, rootPath: string): string {
  const brandMark = createBrandMarkSvg();
  const legalLinks = LEGAL_DOCUMENT_NAMES.map(
    (name) => html`<a href="${rootPath}${name}">${translate(`legal.documents.${name}.title`)}</a>`,
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta property="og:site_name" content="${translate('linkPages.appName')}" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${translate('linkPages.tagline')}" />
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(brandMark)}" />
        <title>${title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <div aria-hidden="true">${{ markup: brandMark }}</div>
          ${translate('linkPages.appName')}
        </header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
        <footer>${legalLinks}</footer>
        ${SCRIPT_ELEMENT}
      </body>
    </html>`.markup;
}
