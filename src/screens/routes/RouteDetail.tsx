import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Screen } from '../../components/organisms/Screen';
import type { Route } from '../../domain/navigation/route';
import { closeLoop, endsAtStart } from '../../domain/navigation/routeEdits';
import { useApp } from '../../hooks/useApp';
import { makeStyles, radius, space, useFrame } from '../../theme';
import { LegList } from './LegList';
import { PointPanel } from './PointPanel';
import { RouteHeading } from './RouteHeading';
import { RouteMap } from './RouteMap';
import { RouteSummary } from './RouteSummary';
import { useIsFollowed } from './useIsFollowed';
import { useRouteEditor, type RouteEditor } from './useRouteEditor';

interface Props {
  route: Route;
  editor: RouteEditor;
}

function RouteActions({ route, editor }: Props) {
  const { t } = useTranslation();
  const { chart, navigation } = useApp().services;
  const isFollowed = useIsFollowed(route.id);

  function followRoute(): void {
    if (!isFollowed) navigation.followRoute(route);
    chart.showBoat();
    router.navigate('/chart');
  }

  if (editor.isEditing) {
    return (
      <>
        <Button
          grow
          label={t('common.undo')}
          disabled={!editor.canUndo}
          onPress={editor.undoChange}
        />
        <Button grow kind="primary" label={t('common.done')} onPress={editor.toggleEditing} />
      </>
    );
  }
  return (
    <>
      <Button grow label={t('routes.edit')} onPress={editor.toggleEditing} />
      <Button
        grow
        kind="primary"
        label={t(isFollowed ? 'common.tabs.chart' : 'routes.follow')}
        disabled={route.points.length === 0}
        onPress={followRoute}
      />
    </>
  );
}

function RoutePanel({ route, editor }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { points } = route;
  const { isEditing, selectedIndex } = editor;
  if (selectedIndex !== null) {
    return <PointPanel points={points} index={selectedIndex} editor={editor} />;
  }

  const header = isEditing ? (
    <View style={styles.hint}>
      {points.length > 0 && <RouteSummary points={points} />}
      <AppText kind="caption">
        {t(points.length > 0 ? 'routes.editor.hint' : 'routes.editor.firstHint')}
      </AppText>
    </View>
  ) : (
    <RouteHeading route={route} editor={editor} />
  );
  const footer =
    isEditing && !endsAtStart(points) ? (
      <Button
        icon="restore"
        label={t('routes.editor.closeLoop')}
        style={styles.footer}
        onPress={() => editor.changePoints(closeLoop(points))}
      />
    ) : null;
  return <LegList points={points} editor={editor} header={header} footer={footer} />;
}

/** One route on a chart, with its legs. It is also the editor. */
export function RouteDetail({ route }: { route: Route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useFrame();
  const editor = useRouteEditor(route);
  const isLandscape = width > height;
  return (
    <Screen
      title={t('routes.route')}
      back="/tracks"
      dock={<RouteActions route={route} editor={editor} />}
    >
      <View style={[styles.content, isLandscape && styles.row]}>
        <View style={[styles.map, isLandscape ? styles.mapBeside : styles.mapAbove]}>
          <RouteMap points={route.points} editor={editor} />
        </View>
        <View style={styles.panel}>
          <RoutePanel route={route} editor={editor} />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, sideways }) => ({
  content: { flex: 1 },
  row: { flexDirection: 'row' },
  map: { flex: sideways ? 2 : 3, overflow: 'hidden', borderColor: colors.border },
  mapAbove: { borderBottomWidth: 1 },
  mapBeside: { margin: space.sm, marginBottom: 0, borderWidth: 1, borderRadius: radius.card },
  panel: { flex: 2, marginRight: sideways ? space.sm : 0 },
  hint: { paddingHorizontal: space.md, paddingVertical: space.sm },
  footer: { margin: space.sm },
}));
