import { useTranslation } from 'react-i18next';
import { useCodeSignIn } from '../../hooks/signIn/useCodeSignIn';
import { AddressForm } from './AddressForm';
import { CodeForm } from './CodeForm';
import { Doorway } from './Doorway';

export function SignInSteps() {
  const { t } = useTranslation('signIn');
  const signIn = useCodeSignIn();
  const { sent } = signIn;
  return (
    <Doorway title={t(sent ? 'codeTitle' : 'title')}>
      {sent ? (
        <CodeForm key={sent.resendAt} sent={sent} signIn={signIn} />
      ) : (
        <AddressForm signIn={signIn} />
      )}
    </Doorway>
  );
}
