import { LEGAL_DOCUMENTS, type LegalDocumentName } from '../../../domain/legal/documents';
import { linkPaths } from '../../../domain/links';
import type { ServerSettings } from '../core/context';
import { translate } from '../locales/translate';
import { html, type Html } from './html';
import type { PageContent } from './pageLayout';

/** The post is never read, so the page is the same whether or not it exists. */
export function buildPostPage(settings: ServerSettings, postId: string): PageContent {
  return {
    title: translate('linkPages.post.title'),
    body: html`<p>${translate('linkPages.post.message')}</p>
      ${renderAppLinks(settings, linkPaths.post(postId), { opensAutomatically: true })}`,
  };
}

export function buildInvitationPage(settings: ServerSettings, referralCode: string): PageContent {
  return {
    title: translate('linkPages.invitation.title'),
    body: html`<p>${translate('linkPages.invitation.message')}</p>
      <code>${referralCode}</code>
      <button class="button" data-copied-label="${translate('linkPages.invitation.copied')}">
        ${translate('linkPages.invitation.copy')}
      </button>
      ${renderAppLinks(settings, linkPaths.invitation(referralCode))}`,
  };
}

export function buildLegalPage(
  { contactEmail }: ServerSettings,
  name: LegalDocumentName,
): PageContent {
  const sections = LEGAL_DOCUMENTS[name].map(
    (section) =>
      html`<h2>${translate(`legal.sections.${section}.title`)}</h2>
        <p>${translate(`legal.sections.${section}.body`, { contactEmail })}</p>`,
  );
  return {
    title: translate(`legal.documents.${name}.title`),
    body: html`<p class="hint">${translate(`legal.documents.${name}.subtitle`)}</p>
      ${sections}`,
  };
}

export function buildNotFoundPage(settings: ServerSettings): PageContent {
  return {
    title: translate('linkPages.notFound.title'),
    body: html`<p>${translate('linkPages.notFound.message')}</p>
      ${renderAppLinks(settings, '')}`,
  };
}

function renderAppLinks(
  { appLinkBase, appStoreUrl, playStoreUrl }: ServerSettings,
  path: string,
  { opensAutomatically = false } = {},
): Html {
  const storeLinks = [
    { url: appStoreUrl, label: translate('linkPages.appStore') },
    { url: playStoreUrl, label: translate('linkPages.playStore') },
  ].flatMap(({ url, label }) => (url ? html`<a class="button" href="${url}">${label}</a>` : []));

  return html`<a
      class="button filled"
      href="${appLinkBase}${path}"
      data-auto-open="${String(opensAutomatically)}"
      >${translate('linkPages.open')}</a
    >
    <p class="hint">${translate('linkPages.getApp')}</p>
    <div class="stores">${storeLinks}</div>`;
}
