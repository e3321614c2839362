import { useTranslation } from 'react-i18next';

import { lacksLocation } from '../store/permissionsStore';
import { useApp } from './useApp';
import { useAppStore } from './useAppStore';

/** Why location is unavailable and the action that enables it, or null if it is available. */
export function useLocationRemedy() {
  const { t } = useTranslation();
  const { permissions } = useApp().services;
  const location = useAppStore('permissions', (grants) => lacksLocation(grants) && grants.location);
  if (!location) return null;
  const cause = location === 'granted' ? 'switchedOff' : location;
  return {
    title: t('permissions.locationNeeded'),
    body: t(`permissions.${cause}.body`),
    action: {
      label: t(`permissions.${cause}.action`),
      onPress: () =>
        void permissions.remedy(location === 'granted' ? 'locationServices' : 'location'),
    },
  };
}
