import {defineConfig} from '@playwright/test';
import {browserConfig} from './dev/browser/browserConfig';

export default defineConfig(browserConfig, {testDir: 'test/e2e'});
