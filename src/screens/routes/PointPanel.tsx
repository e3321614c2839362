import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { RoundButton } from '../../components/atoms/RoundButton';
import type { RoutePoint } from '../../domain/navigation/route';
import { insertMidpoint, removePoint, reorderPoint } from '../../domain/navigation/routeEdits';
import { formatPointName, shortenName } from '../../presentation/navigation';
import { makeStyles, space } from '../../theme';
import type { RouteEditor } from './useRouteEditor';

interface Props {
  points: RoutePoint[];
  index: number;
  editor: RouteEditor;
}

/** What can be done to the selected point. */
export function PointPanel({ points, index, editor }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastIndex = points.length - 1;
  const insertIndex = Math.min(index + 1, lastIndex);
  const name = shortenName(formatPointName(points[index], index));
  const moveToIndex = (toIndex: number) =>
    editor.changePoints(reorderPoint(points, index, toIndex), toIndex);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.panel}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <AppText kind="strong" role="heading">
            {t('navigation.routeTarget', { number: index + 1, total: points.length, name })}
          </AppText>
          <AppText kind="caption">{t('routes.editor.moveHint')}</AppText>
        </View>
        <RoundButton
          icon="close"
          label={t('common.close')}
          onPress={() => editor.selectPoint(null)}
        />
      </View>
      <View style={styles.row}>
        <Button
          grow
          icon="vector-point-plus"
          label={t('routes.editor.insert')}
          disabled={lastIndex === 0}
          onPress={() => editor.changePoints(insertMidpoint(points, insertIndex), insertIndex)}
        />
        <Button
          grow
          icon="trash-can-outline"
          label={t('routes.editor.remove')}
          onPress={() => editor.changePoints(removePoint(points, index))}
        />
      </View>
      <View style={styles.row}>
        <Button
          grow
          icon="arrow-up"
          label={t('routes.editor.earlier')}
          disabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <Button
          grow
          icon="arrow-down"
          label={t('routes.editor.later')}
          disabled={index === lastIndex}
          onPress={() => moveToIndex(index + 1)}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(() => ({
  panel: { gap: space.sm, padding: space.sm, paddingBottom: 0 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingHorizontal: space.xs },
  row: { flexDirection: 'row', gap: space.sm },
}));
