import type { TripAudience } from '../vocabulary';
import type { Traits } from './types';

/** The single rule for who may see another member's trip, or any overlap or count based on it. */
export function isInAudience(viewer: Traits, author: Traits, audience: TripAudience): boolean {
  switch (audience) {
    case 'everyone':
      return true;
    case 'verified':
      return viewer.isVerified;
    case 'verifiedSameGender':
      // An admin can correct the author's gender to `undisclosed` after the trip was saved.
      return (
        viewer.isVerified && viewer.gender === author.gender && author.gender !== 'undisclosed'
      );
  }
}
