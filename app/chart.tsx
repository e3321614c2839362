export { ChartRoute as default } from '../src/screens';
