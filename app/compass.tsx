export { CompassRoute as default } from '../src/screens';
