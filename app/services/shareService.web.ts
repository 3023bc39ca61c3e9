import { i18n } from '../locales/i18n';
import { copyText } from './clipboardService';

/** Opens the browser's share sheet, or copies `message` where there is none. */
export async function shareText(message: string): Promise<void> {
  if (!('share' in navigator)) return copyText(message, i18n.t('navigation.linkCopied'));
  try {
    await navigator.share({ text: message });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) await copyText(message, i18n.t('navigation.linkCopied'));
  }
}
