import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Callout } from '../../components/molecules/Callout';
import { makeStyles, space, useTheme } from '../../theme';

interface Props {
  task: 'reading' | 'drawing';
  hasFailed: boolean;
  onRetry: () => void;
}

/** The placeholder of a map or a picture: a spinner, or the failure with a retry button. */
export function Pending({ task, hasFailed, onRetry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const busyText = t(`tracks.${task}.busy`);
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {hasFailed ? (
        <Callout
          title={t(`tracks.${task}.failed`)}
          body={t(`tracks.${task}.cause`)}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      ) : (
        <>
          <ActivityIndicator aria-label={busyText} size="large" color={colors.primary} />
          <AppText color="secondary" center>
            {busyText}
          </AppText>
        </>
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.sm,
    backgroundColor: colors.background,
  },
}));
