import type { Request, Response } from 'express';

import { LEGAL_DOCUMENT_NAMES } from '../../../domain/legal/documents';
import { parseLink } from '../../../domain/links';
import { parseReferralCode } from '../../../domain/referralCodes';
import type { ServerSettings } from '../core/context';
import { CONTENT_SECURITY_POLICY } from './pageAssets';
import { renderPage, type PageContent } from './pageLayout';
import { buildInvitationPage, buildLegalPage, buildNotFoundPage, buildPostPage } from './pages';

/** Serves the public pages: shared posts, invitations and the legal documents. */
export function handleLinkRequest(
  settings: ServerSettings,
  { path }: Request,
  response: Response,
): void {
  const page = findPage(settings, path);
  const directoryDepth = path.split('/').length - 2;

  response
    .status(page ? 200 : 404)
    .set('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    .set('Referrer-Policy', 'no-referrer')
    .set('Cache-Control', 'public, max-age=3600')
    .send(renderPage(page ?? buildNotFoundPage(settings), '../'.repeat(directoryDepth)));
}

function findPage(settings: ServerSettings, path: string): PageContent | undefined {
  const target = parseLink(path);
  if (target?.kind === 'post') return buildPostPage(settings, target.id);

  const referralCode = target?.kind === 'join' ? parseReferralCode(target.id) : null;
  if (referralCode) return buildInvitationPage(settings, referralCode);

  const documentName = LEGAL_DOCUMENT_NAMES.find((name) => name === path.replaceAll('/', ''));
  return documentName && buildLegalPage(settings, documentName);
}
