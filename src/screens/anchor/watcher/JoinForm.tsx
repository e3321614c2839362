import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { AppText } from '../../../components/atoms/AppText';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Field } from '../../../components/molecules/Field';
import { Group } from '../../../components/molecules/Group';
import { useApp } from '../../../hooks/useApp';
import { DIGIT_FONT, makeStyles, space, useFrame, useTheme } from '../../../theme';
import { ScanSheet } from './ScanSheet';
import type { JoinFormState } from './useJoinForm';

/** Minimum frame height at which the icon and the code field both fit above an open keyboard. */
const MIN_HEIGHT_FOR_ICON = 800;

function Introduction() {
  const { t } = useTranslation();
  const title = t('pairing.join.title');
  const body = t('pairing.join.body');
  return useFrame().height >= MIN_HEIGHT_FOR_ICON ? (
    <EmptyState icon="binoculars" title={title} body={body} />
  ) : (
    <>
      <AppText kind="title" role="heading">
        {title}
      </AppText>
      <AppText color="secondary">{body}</AppText>
    </>
  );
}

/** Takes the boat's code, typed or scanned. */
export function JoinForm({ form }: { form: JoinFormState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sideways } = useTheme();
  const { services, stores } = useApp();
  const [isScanning, setScanning] = useState(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setScanning(true);
    const grant = stores.permissions.getState().camera ?? 'unasked';
    if (grant === 'unasked') void services.permissions.request('camera');
  }

  function joinWithScannedCode(code: string): void {
    setScanning(false);
    form.setCode(code);
    form.submitCode();
  }

  // In portrait it comes last, which keeps the field above a small phone's keyboard.
  const scanButton = (
    <Button icon="qrcode-scan" label={t('pairing.join.scan')} onPress={openScanner} />
  );
  return (
    <Group>
      <View style={styles.form}>
        <View style={styles.half}>
          <Introduction />
          {sideways && scanButton}
        </View>
        <View style={styles.half}>
          <Field
            control={form.control}
            name="code"
            label={t('pairing.code')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={form.submitCode}
            style={styles.code}
          />
          {!sideways && scanButton}
        </View>
        {isScanning && (
          <ScanSheet onCode={joinWithScannedCode} onClose={() => setScanning(false)} />
        )}
      </View>
    </Group>
  );
}

const useStyles = makeStyles(({ scale, sideways }) => ({
  form: { flexDirection: sideways ? 'row' : 'column', gap: space.lg, padding: space.lg },
  half: { gap: space.md, justifyContent: 'space-between', ...(sideways && { flex: 1 }) },
  code: {
    paddingVertical: space.xs,
    fontFamily: DIGIT_FONT,
    fontSize: 30 * scale,
    letterSpacing: 4,
    textAlign: 'center',
  },
}));
