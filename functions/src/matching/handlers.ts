import type { discoverContract } from '../../../domain/contract/discover';
import type { Handlers } from '../core/handlers';
import { getProfile } from './getProfile';
import { searchMatches } from './searchMatches';

export const discoverHandlers: Handlers<typeof discoverContract> = { searchMatches, getProfile };
