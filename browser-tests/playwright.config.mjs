import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../scripts/tools.mjs';

const PORT = 4174;

export default defineConfig({
  outputDir: '../build/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: `npm run preview -- --port ${PORT} --bypass-lock`,
    cwd: '..',
    port: PORT,
    timeout: 180_000,
  },
});
