import { setStringAsync } from 'expo-clipboard';

import { i18n } from '../locales/i18n';
import { showToast } from './toastService';

export async function copyText(
  text: string,
  confirmation: string = i18n.t('common.copied'),
): Promise<void> {
  await setStringAsync(text);
  showToast(confirmation);
}
