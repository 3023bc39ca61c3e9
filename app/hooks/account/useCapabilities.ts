import type { Capabilities } from '../../../domain/contract/accounts';
import { getServices } from '../../services/appServices';
import { useAccountStore } from '../../stores/accountStore';

/** A capability is available if both the app and the server were given its service. */
export function useCapabilities(): Capabilities {
  const serverCapabilities = useAccountStore((state) => state.serverCapabilities);
  const { media, push } = getServices();
  return {
    hasMedia: media !== undefined && serverCapabilities?.hasMedia !== false,
    hasPush: push !== undefined && serverCapabilities?.hasPush !== false,
  };
}
