import { expect } from '@playwright/test';

/** Keeps a finger on a control until something appears. */
export async function holdUntil(control, outcome) {
  const { mouse } = control.page();
  await control.hover();
  await mouse.down();
  await expect(outcome).toBeVisible();
  await mouse.up();
}
