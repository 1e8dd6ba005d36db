import { LoaderCircle } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../hooks/session';
import { Shell } from '../layout/Shell';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { SignInLayout } from './SignInLayout';
import { SignInSteps } from './SignInSteps';

/** Wraps every route, so a link still leads to its page after signing in. */
export function EditorGate() {
  const { t } = useTranslation(['signIn', 'common']);
  const { isSignedOut, access } = useAccess();
  if (isSignedOut) return <SignInSteps />;
  if (access.isPending) {
    return (
      <div
        role="progressbar"
        aria-label={t('common:loading')}
        className="grid h-dvh place-items-center"
      >
        <LoaderCircle className="size-8 text-accent motion-safe:animate-spin" />
      </div>
    );
  }
  if (access.data?.isEditor) return <Shell />;
  return (
    <SignInLayout title={t(access.data ? 'noAccess.title' : 'common:console')}>
      <Loaded query={access}>{() => <NoAccess />}</Loaded>
    </SignInLayout>
  );
}

function NoAccess() {
  const { t } = useTranslation(['signIn', 'common']);
  const { access, signOut } = useAccess();
  return (
    <div className="space-y-5">
      <p role="alert" className="text-muted">
        {t('noAccess.detail')}
      </p>
      <p className="break-words rounded-lg bg-subtle px-4 py-3 font-semibold empty:hidden">
        {access.data?.email}
      </p>
      <div className="flex flex-wrap gap-3 *:grow">
        <Button
          variant="secondary"
          isBusy={access.isFetching}
          onClick={() => void access.refetch()}
        >
          {t('noAccess.check')}
        </Button>
        <Button onClick={signOut}>{t('common:signOut')}</Button>
      </div>
    </div>
  );
}
