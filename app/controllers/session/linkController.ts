import { addEventListener, getInitialURL } from 'expo-linking';

import { parseLink } from '../../../domain/links';
import { getServices } from '../../services/appServices';
import { useLinkStore } from '../../stores/linkStore';

/** Collects deep links and notification taps. Navigation opens them once a member is signed in. */
export async function startLinkTracking(): Promise<void> {
  const [initialUrl] = await Promise.all([getInitialURL(), useLinkStore.persist.rehydrate()]);
  if (initialUrl) storeLink(initialUrl);
  addEventListener('url', ({ url }) => storeLink(url));
  getServices().notifier.onOpen(storeLink);
}

function storeLink(url: string): void {
  const target = parseLink(url);
  if (target?.kind === 'join') useLinkStore.setState({ referralCode: target.id });
  else if (target) useLinkStore.setState({ pendingTarget: target });
}
