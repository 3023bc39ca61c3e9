import type { chatContract } from '../../../domain/contract/chat';
import type { Handlers } from '../core/handlers';
import { getChatPartner, listChatPartners } from './chatPartners';

export const chatHandlers: Handlers<typeof chatContract> = { listChatPartners, getChatPartner };
