import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/store/toast';
import { shareLink } from './shareLink';

const ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

interface ShareButtonProps {
  title: string;
  url: string;
}

export function ShareButton({ title, url }: ShareButtonProps) {
  const { t } = useTranslation('article');

  async function share() {
    try {
      if ((await shareLink(title, url)) === 'copied') showToast({ message: t('linkCopied') });
    } catch {
      showToast({ message: t('shareFailed'), tone: 'failure' });
    }
  }

  return <IconButton icon={ICON} label={t('share')} onPress={() => void share()} />;
}
