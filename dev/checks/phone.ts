import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundles } from './bundles';
import { checkProjects } from './projects';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'lubberline-phone-'));
try {
  checkProjects(join(temporaryDirectory, 'project'));
  console.log('The Android and iOS projects declare what the app uses, and nothing else.');
  checkBundles(join(temporaryDirectory, 'bundles'));
  console.log('Both phone bundles build, and hold nothing from dev/ or test/.');
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
