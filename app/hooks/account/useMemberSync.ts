import { useEffect } from 'react';

import { startChatSync } from '../../controllers/chat/chatSync';
import { startConnectionsSync } from '../../controllers/connections/connectionsSync';
import { startWallSync } from '../../controllers/wall/wallSync';
import { useAccount } from './useAccount';

/** Runs the app-wide listeners that the rules allow only for an approved member. */
export function useMemberSync(): void {
  const { id } = useAccount();
  useEffect(() => startConnectionsSync(id), [id]);
  useEffect(() => startChatSync(id), [id]);
  useEffect(() => startWallSync(id), [id]);
}
