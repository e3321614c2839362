import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { CODE_LENGTH, normalizeCode, findInvalidCharacter } from '../../../domain/relay/pairCode';
import { useApp } from '../../../hooks/useApp';
import type { RelayFailure } from '../../../ports/relay';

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
        const character = findInvalidCharacter(code);
        const { length } = code;
        if (character) context.addIssue(t('pairing.join.stray', { character }));
        else if (length !== CODE_LENGTH) context.addIssue(t('pairing.join.length', { length }));
      }),
    ),
  });

/** The state of the pairing code's form, which its field and the dock's button share. */
export function useJoinForm(onJoined: () => void) {
  const { t } = useTranslation();
  const { watcher } = useApp().services;
  const { control, handleSubmit, reset, setError, setValue, formState } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(createJoinSchema(t)),
  });
  const submitForm = handleSubmit(async ({ code }) => {
    const failure = await watcher.startWatching(code);
    if (failure) return setError('code', { message: t(getFailureKey(failure)) });
    reset();
    onJoined();
  });

  return {
    control,
    isSubmitting: formState.isSubmitting,
    setCode: (code: string) => setValue('code', code),
    submitCode: () => void submitForm(),
  };
}

export type JoinFormState = ReturnType<typeof useJoinForm>;
