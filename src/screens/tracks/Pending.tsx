import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Callout } from '../../components/molecules/Callout';
import { makeStyles, space, useTheme } from '../../theme';

interface Props {
  work: 'reading' | 'drawing';
  failed: boolean;
  retry: () => void;
}

/** Stands where a map or a picture will be, or tells why it is not. */
export function Pending({ work, failed, retry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const busy = t(`tracks.${work}.busy`);
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.middle}>
      {failed ? (
        <Callout
          title={t(`tracks.${work}.failed`)}
          body={t(`tracks.${work}.cause`)}
          action={{ label: t('common.tryAgain'), onPress: retry }}
        />
      ) : (
        <>
          <ActivityIndicator aria-label={busy} size="large" color={colors.primary} />
          <AppText color="secondary" center>
            {busy}
          </AppText>
        </>
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.sm,
    backgroundColor: colors.background,
  },
}));
