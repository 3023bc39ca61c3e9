import { radii, sizes } from '../../constants/theme';
import { Skeleton } from '../Common/Skeleton';
import { SkeletonGroup } from '../Common/SkeletonGroup';

export function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width={sizes.avatar.profile} height={sizes.avatar.profile} radius={radii.pill} />
      <Skeleton width="50%" height={24} />
      <Skeleton width="75%" />
      <Skeleton />
      <Skeleton width="60%" />
      <Skeleton height={116} radius={radii.panel} />
    </SkeletonGroup>
  );
}
