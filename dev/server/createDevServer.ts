import cors from 'cors';
import express, { type Express } from 'express';

import type { AdminClients } from './adminClients';
import { createLoginRouter } from './loginRouter';
import { createMediaRouter } from './mediaRouter';
import { createPushRouter } from './pushRouter';

/** Stands in for a media provider and a push provider, and serves the test logins. */
export function createDevServer(clients: AdminClients, mediaDirectory: string): Express {
  const app = express();
  app.use(cors());
  app.use('/media', createMediaRouter(clients, mediaDirectory));
  app.use('/push', createPushRouter());
  app.use('/logins', createLoginRouter(clients));
  return app;
}
