import type { ServerContext } from '../core/context';

interface MessagePath {
  conversationId: string;
  messageId: string;
}

export async function handleMessageCreated(
  _server: ServerContext,
  _path: MessagePath,
): Promise<void> {}
