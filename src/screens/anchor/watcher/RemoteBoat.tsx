import { ScrollView } from 'react-native';

import type { Lookout } from '../../../domain/relay/lookout';
import { makeStyles, space } from '../../../theme';
import { RemoteFigures, RemotePosition } from './RemoteFigures';
import { RemoteState } from './RemoteState';

export function RemoteBoat({ lookout }: { lookout: Lookout }) {
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.column}>
      <RemoteState lookout={lookout} />
      <RemoteFigures lookout={lookout} />
      <RemotePosition message={lookout.message} />
    </ScrollView>
  );
}

const useStyles = makeStyles(() => ({
  column: { flexGrow: 1, gap: space.sm, padding: space.sm },
}));
