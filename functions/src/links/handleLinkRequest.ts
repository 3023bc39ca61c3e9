import type { Request, Response } from 'express';

import type { ServerSettings } from '../core/context';

export function handleLinkRequest(
  _settings: ServerSettings,
  _request: Request,
  response: Response,
): void {
  response.sendStatus(404);
}
