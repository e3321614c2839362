import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/molecules/Callout';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocationRemedy } from '../../hooks/useLocationRemedy';
import { isLocationUnasked } from '../../store/permissionsStore';

/** A welcome until location has been asked for, and afterwards a warning if it is not in order. */
export function LocationNotice() {
  const { t } = useTranslation();
  const { permissions } = useApp().services;
  const remedy = useLocationRemedy();
  const isUnasked = useAppStore('permissions', isLocationUnasked);
  const isApproximate = useAppStore('permissions', (grants) => grants.preciseLocation === 'denied');

  if (remedy) {
    return (
      <Callout
        {...remedy}
        tone={isUnasked ? 'primary' : 'warning'}
        icon={isUnasked ? 'sail-boat' : 'map-marker-off-outline'}
        body={isUnasked ? t('permissions.welcome') : remedy.body}
        action={{ ...remedy.action, kind: 'primary' }}
      />
    );
  }
  if (!isApproximate) return null;
  return (
    <Callout
      title={t('permissions.approximate.title')}
      body={t('permissions.approximate.body')}
      action={{
        label: t('permissions.approximate.action'),
        onPress: () => void permissions.remedy('preciseLocation'),
      }}
    />
  );
}
