import { skipToken, useQuery } from '@tanstack/react-query';
import { ACCESS_KEY } from '../../api/queryClient';
import { endSession, readAccess } from '../../api/session';
import { useUid } from '../../store/session';

export function useAccess() {
  const uid = useUid();
  const access = useQuery({
    queryKey: [ACCESS_KEY, uid],
    queryFn: uid ? () => readAccess(uid) : skipToken,
  });
  return { isSignedOut: uid === null, access, signOut: () => void endSession() };
}
