import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ReportsSheetHost } from '@/components/article/ReportsSheet';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { DetailScreen } from './BackBar';
import { FocusScope } from '@/platform/FocusScope';

function CrashNotice({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="alert-circle"
      title={t('crash.title')}
      detail={t('crash.detail')}
      action={{ label: t('retry'), onPress: resetErrorBoundary }}
    />
  );
}

function CrashedScreen(props: FallbackProps) {
  return (
    <DetailScreen>
      <CrashNotice {...props} />
    </DetailScreen>
  );
}

/** For a crash outside every screen, which leaves no navigator to go back with. */
export function CrashedApp(props: FallbackProps) {
  return (
    <Screen>
      <CrashNotice {...props} />
    </Screen>
  );
}

/** A navigator's `screenLayout`: a crash stays inside its screen, which offers Back and Retry. */
export function guardScreen({ children }: { children: ReactElement }) {
  return (
    <FocusScope>
      <ErrorBoundary FallbackComponent={CrashedScreen}>
        <ReportsSheetHost>{children}</ReportsSheetHost>
      </ErrorBoundary>
    </FocusScope>
  );
}
