import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { RoundButton } from '../../components/atoms/RoundButton';
import { FormActions } from '../../components/dialogs/FormActions';
import { Sheet } from '../../components/dialogs/Sheet';
import { Field } from '../../components/molecules/Field';
import type { Route } from '../../domain/navigation/route';
import { reversePoints } from '../../domain/navigation/routeEdits';
import { useApp } from '../../hooks/useApp';
import { createDetailsSchema } from '../../presentation/waypointForm';
import { makeStyles, space } from '../../theme';
import { RouteSummary } from './RouteSummary';
import type { RouteEditor } from './useRouteEditor';

interface Props {
  route: Route;
  editor: RouteEditor;
}

function DetailsSheet({ route, editor, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: route.name, note: route.note },
    resolver: zodResolver(createDetailsSchema()),
  });
  const saveDetails = handleSubmit((details) => {
    editor.saveChanges(details);
    onClose();
  });
  const actions = <FormActions onCancel={onClose} onSave={saveDetails} />;
  return (
    <Sheet
      title={t('routes.details')}
      onClose={onClose}
      dirty={formState.isDirty}
      actions={actions}
    >
      <Field control={control} name="name" label={t('waypoints.form.name')} autoFocus />
      <Field control={control} name="note" label={t('waypoints.form.note')} multiline />
    </Sheet>
  );
}

/** A route's name, total and note, with Reverse, Rename and Delete. */
export function RouteHeading({ route, editor }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { routes, dataExport, notify } = useApp().services;
  const [isSheetOpen, setSheetOpen] = useState(false);

  function reverseRoute(): void {
    editor.changePoints(reversePoints(route.points));
    notify({ text: t('routes.reversed') });
  }

  function deleteRoute(): void {
    router.dismissTo('/tracks');
    routes.deleteItem(route.id);
  }

  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText kind="title" role="heading">
            {route.name}
          </AppText>
          <RouteSummary points={route.points} />
        </View>
        <View style={styles.buttons}>
          <RoundButton
            icon="swap-vertical"
            label={t('routes.reverse')}
            disabled={route.points.length < 2}
            onPress={reverseRoute}
          />
          <RoundButton
            icon="rename-outline"
            label={t('routes.details')}
            onPress={() => setSheetOpen(true)}
          />
          <RoundButton
            icon="file-export-outline"
            label={t('transfer.export.route')}
            onPress={() => void dataExport.exportRoute(route)}
          />
          <RoundButton icon="trash-can-outline" label={t('common.delete')} onPress={deleteRoute} />
        </View>
      </View>
      {route.note !== '' && <AppText kind="caption">{route.note}</AppText>}
      {isSheetOpen && (
        <DetailsSheet route={route} editor={editor} onClose={() => setSheetOpen(false)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  heading: { paddingVertical: space.sm, paddingLeft: space.md, paddingRight: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
}));
