import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import * as z from 'zod/mini';

import { Button } from '../../../components/atoms/Button';
import { AppText } from '../../../components/atoms/AppText';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Field } from '../../../components/molecules/Field';
import { Group } from '../../../components/molecules/Group';
import { CODE_LENGTH, strayCharacter, normalizeCode } from '../../../domain/relay/pairCode';
import { useApp } from '../../../hooks/useApp';
import type { RelayFailure } from '../../../ports/relay';
import { DIGIT_FONT, makeStyles, space, useFrame, useTheme } from '../../../theme';
import { ScanSheet } from './ScanSheet';

/** An unreachable relay says nothing about whether the code is valid. */
function getFailureKey(failure: RelayFailure) {
  if (failure === 'unknown-code') return 'pairing.join.notValid';
  if (failure === 'ended') return 'pairing.join.expired';
  return failure === 'too-many-tries' ? 'pairing.join.tooManyTries' : 'pairing.join.unreachable';
}

const createJoinSchema = (t: TFunction) =>
  z.object({
    code: z.string().check(
      z.overwrite(normalizeCode),
      z.superRefine((code, context) => {
        const character = strayCharacter(code);
        const { length } = code;
        if (character) context.addIssue(t('pairing.join.stray', { character }));
        else if (length !== CODE_LENGTH) context.addIssue(t('pairing.join.length', { length }));
      }),
    ),
  });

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
export function JoinForm({ onJoined }: { onJoined: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sideways } = useTheme();
  const { services, stores } = useApp();
  const [scanning, setScanning] = useState(false);
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(createJoinSchema(t)),
  });
  const join = handleSubmit(async ({ code }) => {
    const failure = await services.watcher.startWatching(code);
    if (failure) setError('code', { message: t(getFailureKey(failure)) });
    else onJoined();
  });

  function scan(): void {
    Keyboard.dismiss();
    setScanning(true);
    const grant = stores.permissions.getState().camera ?? 'unasked';
    if (grant === 'unasked') void services.permissions.request('camera');
  }

  function joinScanned(code: string): void {
    setScanning(false);
    setValue('code', code);
    void join();
  }

  // Upright it comes last, which keeps the field above a small phone's keyboard.
  const scanButton = <Button icon="qrcode-scan" label={t('pairing.join.scan')} onPress={scan} />;
  return (
    <Group>
      <View style={styles.form}>
        <View style={styles.half}>
          <Introduction />
          {sideways && scanButton}
        </View>
        <View style={styles.half}>
          <Field
            control={control}
            name="code"
            label={t('pairing.code')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => void join()}
            style={styles.code}
          />
          <Button
            kind="primary"
            label={t(formState.isSubmitting ? 'pairing.join.checking' : 'pairing.join.start')}
            disabled={formState.isSubmitting}
            onPress={() => void join()}
          />
          {!sideways && scanButton}
        </View>
        {scanning && <ScanSheet onCode={joinScanned} onClose={() => setScanning(false)} />}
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
