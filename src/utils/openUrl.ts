import { Linking } from 'react-native';
import { showToast } from '../components/system/ToastHost';
import { i18n } from '../i18n';

/** Opens `url` in the browser or in the app that handles it. */
export function openUrl(url: string) {
  Linking.openURL(url).catch(() => showToast('error', i18n.t('common.openFailed')));
}
