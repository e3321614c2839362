import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Callout } from '../../components/molecules/Callout';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocationRemedy } from '../../hooks/useLocationRemedy';
import { isLocationUnasked } from '../../store/permissionsStore';

/** Warnings about storage and permissions that affect recording, each with its action. */
export function RecordingCautions({ isRecording }: { isRecording: boolean }) {
  const { t } = useTranslation();
  const { remedy } = useApp().services.permissions;
  const location = useLocationRemedy();
  const isFirstLaunch = useAppStore('permissions', isLocationUnasked);
  const isUnsaved = useAppStore('tracks', (tracks) => tracks.unsaved);
  const isBackgroundRefused = useAppStore('backgroundTasks', ({ isRefused }) => isRefused);
  const isLocationApproximate = useAppStore(
    'permissions',
    (grants) => grants.preciseLocation === 'denied',
  );
  const isNotificationUnasked = useAppStore(
    'permissions',
    (grants) => grants.notifications === 'unasked',
  );

  return (
    <>
      {isUnsaved && (
        <Callout tone="danger" title={t('tracks.unsaved.title')} body={t('tracks.unsaved.body')} />
      )}
      {location && (
        <Callout
          icon="map-marker-off-outline"
          tone={isFirstLaunch ? 'primary' : 'warning'}
          {...location}
        />
      )}
      {!location && isLocationApproximate && (
        <Callout
          title={t('permissions.approximate.title')}
          body={t('tracks.needsPrecise')}
          action={{
            label: t('permissions.approximate.action'),
            onPress: () => void remedy('preciseLocation'),
          }}
        />
      )}
      {isRecording && isBackgroundRefused && (
        <Callout title={t('common.backgroundTasks.refused')} />
      )}
      {/* iOS has no ongoing notification. */}
      {isRecording && isNotificationUnasked && Platform.OS !== 'ios' && (
        <Callout
          tone="primary"
          icon="bell-outline"
          title={t('tracks.notifications.title')}
          body={t('tracks.notifications.body')}
          action={{
            label: t('tracks.notifications.allow'),
            onPress: () => void remedy('notifications'),
          }}
        />
      )}
    </>
  );
}
