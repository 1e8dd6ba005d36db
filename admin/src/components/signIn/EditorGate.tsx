import { LoaderCircle } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../hooks/signIn/useAccess';
import { Shell } from '../layout/Shell';
import { Loaded } from '../ui/Loaded';
import { Doorway } from './Doorway';
import { NoAccess } from './NoAccess';
import { SignInSteps } from './SignInSteps';

/** Stands in front of every address, so a link still leads to its page after signing in. */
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
    <Doorway title={t(access.data ? 'noAccess.title' : 'common:console')}>
      <Loaded query={access}>{() => <NoAccess />}</Loaded>
    </Doorway>
  );
}
