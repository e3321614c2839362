export { InstrumentsRoute as default } from '../src/screens';
