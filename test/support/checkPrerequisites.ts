import { findChromium } from './chromium';
import { createTestDatabase } from './database';

// Reports a missing prerequisite once, instead of once per test file.
try {
  await (await createTestDatabase()).drop();
  findChromium();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
