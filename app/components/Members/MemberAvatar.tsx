import type { ComponentProps } from 'react';

import type { MemberSummary } from '../../../domain/contract/views';
import { useMediaSource } from '../../hooks/photos/useMediaSource';
import { Avatar } from '../Common/Avatar';

type MemberAvatarProps = Pick<
  ComponentProps<typeof Avatar>,
  'size' | 'shape' | 'hasRing' | 'style'
> & {
  /** Null draws the grey avatar of a deleted account. */
  member: Pick<MemberSummary, 'id' | 'displayName' | 'photoKey'> | null;
};

export function MemberAvatar({ member, ...avatarProps }: MemberAvatarProps) {
  const source = useMediaSource(member?.photoKey ?? null);

  if (!member) return <Avatar {...avatarProps} id="" name="" isDeleted />;
  return <Avatar {...avatarProps} id={member.id} name={member.displayName} uri={source} />;
}
