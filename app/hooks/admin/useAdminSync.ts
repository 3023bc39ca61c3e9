import { useFocusEffect } from '@react-navigation/native';

import { startAdminSync } from '../../controllers/admin/adminSync';

export function useAdminSync(): void {
  useFocusEffect(startAdminSync);
}
