import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { SkeletonRow } from './SkeletonRow';

type SkeletonCardsProps = { count?: number; avatarSize?: number };

export function SkeletonCards({ count = 3, avatarSize }: SkeletonCardsProps) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonRow avatarSize={avatarSize} />
          <Skeleton />
          <Skeleton width="60%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
