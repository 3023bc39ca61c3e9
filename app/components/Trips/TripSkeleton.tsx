import { radii } from '../../constants/theme';
import { Skeleton } from '../Common/Skeleton';
import { SkeletonGroup } from '../Common/SkeletonGroup';

const CARD_HEIGHT = 172;

export function TripSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={CARD_HEIGHT} radius={radii.panel} />
      <Skeleton height={CARD_HEIGHT} radius={radii.panel} />
    </SkeletonGroup>
  );
}
