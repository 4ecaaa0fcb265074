import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

/** Imports point inward: dev and test to mobile and server, and those to shared. */
function restrictImports(files, workspaceNames, otherPatterns = []) {
  const names = workspaceNames.join('|');
  const workspacePattern = {
    regex: `^(@fridgeside/|(\\.\\./)+)(${names})/`,
    message: 'Imports point inward. An entry point hands this in.',
  };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [workspacePattern, ...otherPatterns] }] },
  };
}

/** What two screen areas share belongs outside both. */
function isolateScreenAreas() {
  const basePath = join(import.meta.dirname, 'mobile/src');
  const areaZones = readdirSync(join(basePath, 'screens')).map((area) => ({
    target: `screens/${area}`,
    from: 'screens',
    except: [area],
  }));
  const sharedZone = {
    target: ['api', 'components', 'events', 'hooks', 'lib', 'reminders', 'store'],
    from: 'screens',
  };
  return {
    files: ['mobile/src/**'],
    rules: { 'import/no-restricted-paths': ['error', { basePath, zones: [...areaZones, sharedZone] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/']),
  js.configs.recommended,
  {
    files: ['mobile/**', 'dev/client/**', 'dev/index*.ts'],
    extends: [expoConfig],
    // tsc checks these, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/export': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { rules: { eqeqeq: 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/bench/app/paintTimer.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['{shared,server,mobile,dev}/**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright requires a fixture's first parameter to be an object pattern.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  restrictImports(
    ['shared/**'],
    ['dev', 'test', 'mobile', 'server'],
    [{ regex: '^(node:|react|expo)', message: 'shared has no I/O and no React.' }],
  ),
  restrictImports(['server/**'], ['dev', 'test', 'mobile']),
  restrictImports(['mobile/**'], ['dev', 'test', 'server']),
  restrictImports(['mobile/src/**'], ['dev', 'test', 'server', 'adapters']),
  isolateScreenAreas(),
);
