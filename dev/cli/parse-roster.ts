import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { createRosterReport } from '@/dev/cli/roster-report';

const [fileArgument, ...extraArguments] = process.argv.slice(2);

if (fileArgument === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run -s parse-roster -- FILE');
  process.exit(2);
}

async function printReport(filePath: string): Promise<void> {
  const report = await createRosterReport({
    name: path.basename(filePath),
    byteCount: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  console.log(JSON.stringify(report, null, 2));
}

// npm runs scripts from the package root; INIT_CWD is the caller's working directory.
printReport(path.resolve(process.env.INIT_CWD ?? '.', fileArgument)).catch((error: unknown) => {
  console.error(`Cannot read ${fileArgument}: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
});
