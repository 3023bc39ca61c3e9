import { i18n } from '../locales/i18n';
import { showToast } from './toastService';

/** A page cannot open the browser's settings, so this says where they are. */
export function openSystemSettings(): Promise<void> {
  showToast(i18n.t('settings.browserSettings'));
  return Promise.resolve();
}
