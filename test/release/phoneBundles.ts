import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { assertNoDevCode } from './devMarkers';

// Hermes's compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle exports, and holds no dev code`, () => {
    execFileSync(
      'npx',
      ['expo', 'export', '--platform', platform, '--output-dir', `dist/${platform}`, ...bytecodeArguments],
      {
        cwd: new URL('../../mobile', import.meta.url),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
    assertNoDevCode(`mobile/dist/${platform}`, 'Send code');
  });
}
