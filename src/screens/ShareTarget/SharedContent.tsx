import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import InfoCard from '../../components/InfoCard';
import { getHostname } from '../../libs/utils/url.utils';
import type { RootStackParamList } from '../../types/navigation';

/** Shows what was shared, which tells the pickers of several shares apart. */
export default function SharedContent({
  text,
  url,
}: RootStackParamList['ShareTarget']): ReactElement {
  const { t } = useTranslation();
  return url ? (
    <InfoCard
      icon="link"
      title={getHostname(url) ?? ''}
      message={url}
      maxMessageLines={2}
    />
  ) : (
    <InfoCard
      icon="document-text-outline"
      title={text.trim()}
      message={t('shareTarget.noLink')}
    />
  );
}
