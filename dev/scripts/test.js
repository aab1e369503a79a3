import { execa } from 'execa';
import { runWithStack } from '../stack/runWithStack.js';

const jestArgs = ['--passWithNoTests', ...process.argv.slice(2)];

await runWithStack({ canReuse: true }, async () => {
  for (const script of ['test:node', 'test:native']) {
    const { failed } = await execa('npm', ['run', '--silent', script, '--', ...jestArgs], {
      reject: false,
      stdio: 'inherit',
    });
    if (failed) process.exitCode = 1;
  }
});
