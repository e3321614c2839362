import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { InstrumentProps } from '../../widgets/instrumentProps';
import type { TileDefinition } from './tileRegistry';
import { TrackTileControl } from './TrackTileControl';
import { UnitToggle } from './UnitToggle';

function TileControl({
  titleKey,
  setting,
  offersRecording,
}: NonNullable<TileDefinition['control']>) {
  const { t } = useTranslation();
  if (offersRecording) return <TrackTileControl title={t(titleKey)} setting={setting} />;
  return setting && <UnitToggle title={t(titleKey)} setting={setting} />;
}

interface Props extends InstrumentProps {
  definition: TileDefinition;
  style: StyleProp<ViewStyle>;
}

/** A registered instrument under its control. */
export const Tile = memo(function Tile({ definition, testIDPrefix, style }: Props) {
  const { Widget, control } = definition;
  return (
    <View style={style}>
      <Widget testIDPrefix={testIDPrefix} />
      {control && <TileControl {...control} />}
    </View>
  );
});
