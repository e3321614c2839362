export { PictureRoute as default } from '../../../src/screens';
