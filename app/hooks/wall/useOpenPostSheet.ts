import { createContext, useContext } from 'react';

import type { PostView } from '../../../domain/contract/wall';

export interface PostSheetRequest {
  kind: 'menu' | 'share' | 'photos';
  post: PostView;
  photoIndex?: number;
}

export const PostSheetContext = createContext<((request: PostSheetRequest) => void) | null>(null);

export function useOpenPostSheet() {
  const openPostSheet = useContext(PostSheetContext);
  if (!openPostSheet) throw new Error('useOpenPostSheet() was called outside a PostSheetProvider');
  return openPostSheet;
}
