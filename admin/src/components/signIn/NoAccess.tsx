import { useTranslation } from 'react-i18next';
import { useAccess } from '../../hooks/signIn/useAccess';
import { Button } from '../ui/Button';

export function NoAccess() {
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
