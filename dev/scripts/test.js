import { execa } from 'execa';
import { runWithStack } from '../stack/runWithStack.js';

const jestArgs = ['--passWithNoTests', ...process.argv.slice(2)];

async function runSuite(script) {
  const { failed } = await execa('npm', ['run', '--silent', script, '--', ...jestArgs], {
    reject: false,
    stdio: 'inherit',
  });
  if (failed) process.exitCode = 1;
  return `${script} ${failed ? 'FAILED' : 'passed'}`;
}

// The suites run together, since one mostly waits for the emulators while the other renders.
await runWithStack({ canReuse: true }, async () => {
  const results = await Promise.all(['test:node', 'test:native'].map(runSuite));
  console.log(results.join('\n'));
});
