import { DIGEST_MIN_ARTICLES } from '@vrelo/core';
import { MailX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useDigestPreview } from '../../hooks/desk';
import { Dialog } from '../ui/Dialog';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';

interface DigestPreviewProps {
  onClose: () => void;
}

export function DigestPreview({ onClose }: DigestPreviewProps) {
  const { t } = useTranslation('desk', { keyPrefix: 'digest' });
  const query = useDigestPreview();
  return (
    <Dialog title={t('title')} isWide onClose={onClose}>
      <Loaded query={query}>
        {(mail) =>
          mail ? (
            <div className="overflow-hidden rounded-lg border">
              <p className="break-words border-b bg-subtle px-4 py-3">
                <span className="text-muted">{t('subject')}</span> <b>{mail.subject}</b>
              </p>
              <iframe
                title={t('title')}
                sandbox="allow-popups allow-popups-to-escape-sandbox"
                srcDoc={`${mail.html}<base target="_blank">`}
                className="block h-[max(16rem,100dvh-18rem)] w-full"
              />
            </div>
          ) : (
            <Notice
              icon={MailX}
              tone="caution"
              title={t('none')}
              hint={t('noneHint', { least: DIGEST_MIN_ARTICLES })}
            />
          )
        }
      </Loaded>
    </Dialog>
  );
}
