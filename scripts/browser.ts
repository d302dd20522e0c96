import { execSync } from 'node:child_process';

/** The headless shell opens pages several times as fast as the full browser. */
const FIND_CHROMIUM = 'command -v chromium-headless-shell || command -v chromium';

/** Launches the Chromium named by CHROMIUM_PATH, or the one on PATH, with no traffic of its own. */
export const BROWSER_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? execSync(FIND_CHROMIUM).toString().trim(),
  args: ['--disable-gpu', '--disable-background-networking', '--disable-component-update'],
};
