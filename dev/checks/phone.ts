import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundles } from './bundles';
import { checkProjects } from './projects';

const scratch = mkdtempSync(join(tmpdir(), 'lubberline-phone-'));
try {
  checkProjects(join(scratch, 'project'));
  console.log('The Android and iOS projects declare what the app uses, and nothing else.');
  checkBundles(join(scratch, 'bundles'));
  console.log('Both phone bundles build, and hold nothing from dev/ or test/.');
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
