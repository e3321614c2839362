import { exportWeb } from './serve/expoCli';
import { serveSite } from './serve/site';

void exportWeb()
  .then(serveSite)
  .then(({ url }) => console.log(`The production export is at ${url}`));
