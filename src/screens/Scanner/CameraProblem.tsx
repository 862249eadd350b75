import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useDevice } from '../../libs/hooks/useDevice';
import { useErrorToast } from '../../libs/hooks/useErrorToast';

interface CameraProblemProps {
  status: 'denied' | 'unavailable';
  onTypeNumber(): void;
}

export default function CameraProblem({
  status,
  onTypeNumber,
}: CameraProblemProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const showErrorToast = useErrorToast();
  const isDenied = status === 'denied';
  return (
    <Screen title={t('scanner.title')}>
      <EmptyState
        illustration="camera"
        title={t(`scanner.${status}.title`)}
        message={t(`scanner.${status}.message`)}
      >
        {isDenied && (
          <Button
            label={t('common.openSettings')}
            onPress={() => permissions.openSettings().catch(showErrorToast)}
          />
        )}
        <Button
          variant={isDenied ? 'secondary' : 'primary'}
          label={t('scanner.typeNumber')}
          onPress={onTypeNumber}
        />
      </EmptyState>
    </Screen>
  );
}
