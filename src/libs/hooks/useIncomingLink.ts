import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { incomingLinkAtom } from '../../state/session.atoms';
import type { IncomingLink } from '../utils/incomingLink.utils';
import { useAppServices } from './useAppServices';
import { useSession } from './useSession';

/** Calls `onLink` once for each shared text or invite, as soon as the user is signed in and `isReady`. */
export function useIncomingLink(
  isReady: boolean,
  onLink: (link: IncomingLink) => void,
): void {
  const { incomingLinks } = useAppServices();
  const waitingLink = useAtomValue(incomingLinkAtom);
  const canDeliver = useSession().status === 'signedIn' && isReady;

  useEffect(() => {
    const link = canDeliver && waitingLink && incomingLinks.takeLink();
    if (link) {
      onLink(link);
    }
  }, [canDeliver, waitingLink, incomingLinks, onLink]);
}
