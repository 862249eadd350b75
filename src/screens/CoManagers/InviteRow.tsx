import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import IconBadge from '../../components/IconBadge';
import IconButton from '../../components/IconButton';
import OptionSheet from '../../components/OptionSheet';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useToast } from '../../libs/hooks/useToast';
import { formatDate, toDateString } from '../../libs/utils/date.utils';
import type { Invite } from '../../types/generated';
import PersonRow from './PersonRow';

interface InviteRowProps {
  invite: Invite;
  onChanged(): void;
}

export default function InviteRow({
  invite: { id, listId, email, expiresAt },
  onChanged,
}: InviteRowProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const expiryDate = formatDate(toDateString(new Date(expiresAt)), t);

  async function resendInvite(): Promise<void> {
    await api.createInvite(listId, email);
    showToast({ message: t('coManagers.sent', { email }) });
  }

  async function revokeInvite(): Promise<void> {
    await api.revokeInvite(listId, id);
    showToast({ message: t('coManagers.revoked') });
  }

  const change = useAction((command: () => Promise<void>) =>
    command().then(onChanged, showErrorToast),
  );

  return (
    <>
      <PersonRow
        badge={<IconBadge icon="mail-outline" />}
        title={email}
        status={t('coManagers.validUntil', { date: expiryDate })}
        isLoading={change.isRunning}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            size={20}
            color="mutedText"
            label={t('coManagers.inviteOptions', { email })}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <OptionSheet
        isVisible={isMenuVisible}
        title={t('acceptInvite.title')}
        options={[
          {
            value: resendInvite,
            label: t('coManagers.resend'),
            icon: 'paper-plane-outline',
          },
          {
            value: revokeInvite,
            label: t('coManagers.revoke'),
            icon: 'close-circle-outline',
            isDestructive: true,
          },
        ]}
        onSelect={change.run}
        onClose={() => setIsMenuVisible(false)}
      >
        <AppText variant="detail" color="mutedText">
          {email}
        </AppText>
      </OptionSheet>
    </>
  );
}
