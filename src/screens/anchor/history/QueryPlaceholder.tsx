import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Callout } from '../../../components/molecules/Callout';
import { useTheme } from '../../../theme';

/** Stands in for history that is still loading, or that could not be read. */
export function QueryPlaceholder({ status, reload }: { status: string; reload(): Promise<void> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (status !== 'failed') {
    return (
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
    );
  }
  return (
    <Callout
      title={t('anchorHistory.readFailed')}
      action={{ label: t('common.tryAgain'), onPress: () => void reload() }}
    />
  );
}
