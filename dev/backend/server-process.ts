import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { waitUntil } from './wait-until';

type ServerProcessOptions = {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  environment?: Record<string, string>;
  /** Returns status 200 once the server is ready. */
  healthUrl: string;
  onOutput?(text: string): void;
};

/** A child process that can be stopped and started again. Both calls are idempotent. */
export type ServerProcess = {
  start(): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<void>;
  getOutput(): string;
};

export function createServerProcess(options: ServerProcessOptions): ServerProcess {
  let child: ChildProcess | undefined;
  let output = '';

  function appendOutput(chunk: Buffer) {
    output += chunk.toString();
    options.onOutput?.(chunk.toString());
  }

  async function start() {
    if (isRunning(child)) return;
    child = spawn(options.command, options.args, {
      cwd: options.cwd,
      env: { ...process.env, ...options.environment },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    child.stdout?.on('data', appendOutput);
    child.stderr?.on('data', appendOutput);
    await once(child, 'spawn');
    await waitUntil(`${options.name} responds at ${options.healthUrl}`, () => {
      if (!isRunning(child)) throw new Error(`${options.name} exited during startup:\n${output}`);
      return isHealthy(options.healthUrl);
    });
  }

  async function stop(signal?: NodeJS.Signals) {
    if (!isRunning(child)) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  return { start, stop, getOutput: () => output };
}

function isRunning(child: ChildProcess | undefined): child is ChildProcess {
  return child !== undefined && child.exitCode === null && child.signalCode === null;
}

async function isHealthy(url: string): Promise<boolean> {
  try {
    const response = await fetch(url);
    await response.body?.cancel();
    return response.ok;
  } catch {
    // The connection is refused until the server listens.
    return false;
  }
}
