/** Fails when the generated Android or iOS project breaks a rule in docs/privacy.md. */
import { generateNativeConfig } from './native-config/generate';
import { listViolations } from './native-config/violations';

const violations = listViolations(generateNativeConfig());
for (const violation of violations) console.error(violation);
if (violations.length > 0) process.exitCode = 1;
else console.log('The Android and iOS configuration meets the privacy rules.');
