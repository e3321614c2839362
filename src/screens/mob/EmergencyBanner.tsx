import { View } from 'react-native';

import { AppIcon, type IconName } from '../../components/atoms/AppIcon';
import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import { makeStyles } from '../../theme';

interface Props {
  title: string;
  closeIcon: IconName;
  closeLabel: string;
  onClose: () => void;
}

/** The red header of the MOB screen and the Mayday card. */
export function EmergencyBanner({ title, closeIcon, closeLabel, onClose }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <AppPressable aria-label={closeLabel} onPress={onClose} style={styles.close}>
        <AppIcon name={closeIcon} size={30} color="onDanger" />
      </AppPressable>
      <AppText
        kind="title"
        role="heading"
        color="onDanger"
        center
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: target,
    backgroundColor: colors.danger,
  },
  close: { alignItems: 'center' },
  title: { flex: 1, fontWeight: '800', letterSpacing: 1, textTransform: 'uppercase' },
}));
