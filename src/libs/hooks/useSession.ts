import { useAtomValue } from 'jotai';
import { sessionAtom, type SessionState } from '../../state/session.atoms';

export function useSession(): SessionState {
  return useAtomValue(sessionAtom);
}
