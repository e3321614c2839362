import { asRoute } from '../../../src/components/organisms/asRoute';
import { PictureScreen } from '../../../src/screens/tracks/PictureScreen';

export default asRoute(PictureScreen, 'PictureScreen');
