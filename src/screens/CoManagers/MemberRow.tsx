import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import IconButton from '../../components/IconButton';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useConfirmation } from '../../libs/hooks/useConfirmation';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useSession } from '../../libs/hooks/useSession';
import { useToast } from '../../libs/hooks/useToast';
import type { Member } from '../../types/generated';
import PersonRow from './PersonRow';

interface MemberRowProps {
  listId: string;
  member: Member;
  onRemoved(): void;
}

export default function MemberRow({
  listId,
  member,
  onRemoved,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isCurrentUser = useSession().user?.id === member.userId;
  const name = member.displayName || member.email;
  const role = t(`coManagers.roles.${member.role}`);
  const status = isCurrentUser ? `${role} · ${t('coManagers.you')}` : role;

  async function removeMember(): Promise<void> {
    await api.removeMember(listId, member.userId);
    showToast({ message: t('coManagers.removed', { name }) });
    onRemoved();
  }

  const removal = useAction(() => removeMember().catch(showErrorToast));

  async function removeAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('coManagers.removeTitle'),
      message: t('coManagers.removeMessage', { name }),
      confirmLabel: t('coManagers.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removal.run();
    }
  }

  return (
    <PersonRow
      badge={<Avatar name={name} />}
      title={name}
      subtitle={member.displayName ? member.email : undefined}
      status={status}
      isLoading={removal.isRunning}
      action={
        member.role !== 'owner' &&
        !isCurrentUser && (
          <IconButton
            icon="remove-circle-outline"
            color="mutedText"
            label={`${t('coManagers.remove')}: ${name}`}
            onPress={removeAfterConfirmation}
          />
        )
      }
    />
  );
}
