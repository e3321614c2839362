import { asRoute } from '../../src/components/organisms/asRoute';
import { TracksScreen } from '../../src/screens/tracks/TracksScreen';

export default asRoute(TracksScreen, 'TracksScreen');
