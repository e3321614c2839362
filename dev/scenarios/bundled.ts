import { checkScenario, type Scenario } from '../simulator/scenario';

const files = require.context('.', false, /\.yaml$/);

export const SCENARIO_NAMES = files.keys().map((path) => path.replace(/^\.\/|\.yaml$/g, ''));

/** A scenario by its file's name, in a bundle. */
export function loadBundledScenario(name: string): Scenario {
  if (!SCENARIO_NAMES.includes(name)) {
    throw new Error(`There is no scenario "${name}". Choose from ${SCENARIO_NAMES.join(', ')}.`);
  }
  const content: unknown = files(`./${name}.yaml`);
  // Unit tests validate every scenario file. A development build also validates edited ones.
  return __DEV__ ? checkScenario(name, content) : (content as Scenario);
}
