import { execSync } from 'node:child_process';

test.each(['apple', 'android'])('autolinking resolves the billing module for %s', (platform) => {
  const output = execSync(`npx expo-modules-autolinking resolve --platform ${platform} --json`);
  const billingModule = JSON.parse(output).modules.find(
    ({ packageName }) => packageName === 'store-billing',
  );

  expect(JSON.stringify(billingModule)).toContain('StoreBillingModule');
});
