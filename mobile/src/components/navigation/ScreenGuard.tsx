import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from './DetailScreen';
import { FocusScope } from './FocusScope';

function CrashNotice({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <DetailScreen>
      <Notice
        icon="alert-circle"
        title={t('crash.title')}
        detail={t('crash.detail')}
        action={{ label: t('retry'), onPress: resetErrorBoundary }}
      />
    </DetailScreen>
  );
}

/** A navigator's `screenLayout`: a crash stays inside its screen, which offers a way on. */
export function guardScreen({ children }: { children: ReactElement }) {
  return (
    <FocusScope>
      <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>
    </FocusScope>
  );
}
