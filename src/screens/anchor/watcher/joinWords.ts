import { t } from '../../../i18n';
import type { RelayFailure } from '../../../ports/relay';

/** Why a code did not lead to a boat. A relay out of reach says nothing about the code. */
export function joinFailureText(failure: RelayFailure): string {
  if (failure === 'unknown-code') return t('pairing.join.notValid');
  if (failure === 'ended') return t('pairing.join.expired');
  return t(failure === 'too-many-tries' ? 'pairing.join.tooManyTries' : 'pairing.join.unreachable');
}
