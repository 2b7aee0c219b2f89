import { readFileSync } from 'node:fs';
import path from 'node:path';

import { replayTickScript } from '@/dev/cli/tick-script';

const [filePath, ...extraArguments] = process.argv.slice(2);

if (filePath === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run -s replay-ticks -- FILE');
  process.exit(2);
}

try {
  // npm runs scripts from the package root; INIT_CWD is the caller's working directory.
  const text = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8');
  console.log(JSON.stringify(replayTickScript(JSON.parse(text)), null, 2));
} catch (error) {
  console.error(`Cannot replay ${filePath}: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
