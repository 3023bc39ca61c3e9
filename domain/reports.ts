import type { ContentState } from './contract/admin';

export function isContentLive(state: ContentState): boolean {
  return state === 'unchanged' || state === 'changed';
}
