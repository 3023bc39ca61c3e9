import type { PostCategory } from '../../../domain/vocabulary';
import type { CityName } from '../cityIds';
import type { Handle } from '../community';
import type { SceneName } from '../pictures/landscapes';

/** A top-level comment followed by its replies. */
type SeedThread = [author: Handle, text: string][];

export interface SeedPost {
  author: Handle;
  category: PostCategory;
  hoursAgo: number;
  city?: CityName;
  /** One string for each paragraph. */
  paragraphs: string[];
  scenes?: SceneName[];
  likeCount: number;
  threads?: SeedThread[];
}
