import { Linking } from 'react-native';
import { showToast } from '@/store/toast';
import { i18n } from '@/i18n/i18n';

/** In the phone's own browser, or a new tab. */
export function openOutside(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: i18n.t('linkFailed', { ns: 'article' }), tone: 'failure' }),
  );
}
