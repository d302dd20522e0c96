import { execSync } from 'node:child_process';

/** Launches the Chromium named by CHROMIUM_PATH, or the one on PATH, with no traffic of its own. */
export const BROWSER_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
  args: ['--disable-gpu', '--disable-background-networking', '--disable-component-update'],
};
