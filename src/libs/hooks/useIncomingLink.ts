import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { incomingUrlsAtom } from '../../state/session.atoms';
import type { IncomingLink } from '../utils/incomingLink.utils';
import { useAppServices } from './useAppServices';
import { useSession } from './useSession';

/** Calls `onLink` once for each shared text or invite, as soon as the user is signed in and `isReady`. */
export function useIncomingLink(
  isReady: boolean,
  onLink: (link: IncomingLink) => void,
): void {
  const { incomingLinks } = useAppServices();
  const waitingUrls = useAtomValue(incomingUrlsAtom);
  const canDeliver = useSession().status === 'signedIn' && isReady;

  useEffect(() => {
    if (canDeliver && waitingUrls.length > 0) {
      incomingLinks.takeLinks().forEach(link => onLink(link));
    }
  }, [canDeliver, waitingUrls, incomingLinks, onLink]);
}
