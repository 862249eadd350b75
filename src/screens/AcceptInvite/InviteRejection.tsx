import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import type { IllustrationName } from '../../components/Illustration';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useAppServices } from '../../libs/hooks/useAppServices';
import { useSession } from '../../libs/hooks/useSession';
import { useSignOut } from '../../libs/hooks/useSignOut';

const ILLUSTRATIONS = {
  invite_expired: 'hourglass',
  invite_revoked: 'warning',
  invite_already_accepted: 'partyPopper',
  invite_wrong_account: 'locked',
  invite_not_found: 'magnifier',
  member_limit: 'handshake',
} satisfies Record<string, IllustrationName>;

type RejectionCode = keyof typeof ILLUSTRATIONS;

export function isRejectionCode(
  code: string | undefined,
): code is RejectionCode {
  return code !== undefined && code in ILLUSTRATIONS;
}

interface InviteRejectionProps {
  code: RejectionCode;
  token: string;
  onRetry(): void;
}

/** Says why the server rejected an invite, and what to do next. */
export default function InviteRejection({
  code,
  token,
  onRetry,
}: InviteRejectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSession().user?.email;
  const requestSignOut = useSignOut();
  const { incomingLinks } = useAppServices();
  const title = t(`acceptInvite.rejections.${code}.title`);
  const canSwitchAccount = code === 'invite_wrong_account';
  const canRetry = code === 'member_limit';
  useAnnouncement(title);

  async function switchAccount(): Promise<void> {
    if (await requestSignOut()) {
      // The navigator opens a waiting link after the next sign-in.
      incomingLinks.keepInvite(token);
    }
  }

  return (
    <EmptyState
      illustration={ILLUSTRATIONS[code]}
      title={title}
      message={t(`acceptInvite.rejections.${code}.message`, { email })}
    >
      {canSwitchAccount && (
        <Button
          label={t('acceptInvite.switchAccount')}
          onPress={switchAccount}
        />
      )}
      {canRetry && <Button label={t('common.retry')} onPress={onRetry} />}
      <Button
        variant={canSwitchAccount || canRetry ? 'secondary' : 'primary'}
        label={t('acceptInvite.goToLists')}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </EmptyState>
  );
}
