import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

import { checkScenario, type Scenario } from '../simulator/scenario';

/** A scenario by its file's name, in Node. */
export const readScenario = (name: string): Scenario =>
  checkScenario(name, parse(readFileSync(join(__dirname, `${name}.yaml`), 'utf8')));
