import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { parseIncomingLink } from '../../libs/utils/incomingLink.utils';
import { incomingUrlsAtom } from '../../state/session.atoms';

const ICONS = { invite: 'mail-unread-outline', share: 'gift-outline' } as const;

/** Says that the latest invite or shared gift opens after sign-in. */
export default function WaitingLinkNotice(): ReactElement | null {
  const { t } = useTranslation();
  const latestUrl = useAtomValue(incomingUrlsAtom).at(-1);
  const link = latestUrl ? parseIncomingLink(latestUrl) : null;
  if (!link) {
    return null;
  }
  return (
    <Notice
      icon={ICONS[link.type]}
      message={t(`signIn.waiting.${link.type}`)}
    />
  );
}
