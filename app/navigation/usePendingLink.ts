import { useEffect } from 'react';

import type { LinkTarget } from '../../domain/links';
import { useLinkStore } from '../stores/linkStore';
import type { ScreenProps } from './types';

type Navigation = ScreenProps<'Tabs'>['navigation'];

/** Opens the waiting deep link or tapped notification above the tabs, so there is a way back. */
export function usePendingLink(navigation: Navigation): void {
  const pendingTarget = useLinkStore((state) => state.pendingTarget);

  useEffect(() => {
    if (!pendingTarget) return;
    // On the first mount, the navigator accepts actions only after its own effects have run.
    const timer = setTimeout(() => {
      useLinkStore.setState({ pendingTarget: null });
      openTarget(navigation, pendingTarget);
    });
    return () => clearTimeout(timer);
  }, [navigation, pendingTarget]);
}

function openTarget(navigation: Navigation, { kind, id }: LinkTarget): void {
  if (kind === 'post') navigation.navigate('Post', { postId: id });
  if (kind === 'member') navigation.navigate('Profile', { memberId: id });
  if (kind === 'chat') navigation.navigate('Conversation', { memberId: id }, { pop: true });
  if (kind === 'connections' && id === 'incoming') {
    navigation.navigate('Tabs', { screen: 'Connections', params: { list: id } }, { pop: true });
  }
}
