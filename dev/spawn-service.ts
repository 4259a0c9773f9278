import { spawn, type ChildProcess, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { createInterface } from 'node:readline';
import pWaitFor from 'p-wait-for';

const START_TIMEOUT_MS = 110_000;

interface LogEntry extends Record<string, unknown> {
  pid: number;
}

interface SpawnOptions extends SpawnOptionsWithoutStdio {
  /** Default: every line is kept. */
  keepsLogLine?: (line: string) => boolean;
}

export interface ServiceProcess {
  child: ChildProcess;
  logLines: string[];
  errorLines: string[];
  listLogEntries: (message: string) => LogEntry[];
  /** Resolves once the workers, which share the primary's output, have also exited. */
  exitCode: Promise<number | null>;
  /** Oldest first, including workers that have exited. */
  listWorkerPids: () => number[];
  waitUntilStarted: () => Promise<void>;
}

/** Runs a command that starts the production service, and collects its output. */
export function spawnService(
  command: string,
  commandArguments: string[],
  { keepsLogLine = () => true, ...options }: SpawnOptions,
): ServiceProcess {
  const child = spawn(command, commandArguments, options);
  const logLines: string[] = [];
  const errorLines: string[] = [];
  createInterface(child.stdout).on('line', (line) => {
    if (keepsLogLine(line)) logLines.push(line);
  });
  createInterface(child.stderr).on('line', (line) => errorLines.push(line));

  const hasExited = (): boolean => child.exitCode !== null || child.signalCode !== null;
  const listLogEntries = (message: string): LogEntry[] =>
    logLines
      .filter((line) => line.includes(`"msg":"${message}`))
      // The service's logger writes one such object a line.
      .map((line) => JSON.parse(line) as LogEntry);
  const listWorkerPids = (): number[] => listLogEntries('Server listening').map(({ pid }) => pid);

  // Each process buffers its own log lines, so a worker's can follow the primary's.
  function hasStarted(): boolean {
    const [entry] = listLogEntries('Service started');
    return entry !== undefined && listWorkerPids().length >= Number(entry.processCount);
  }

  return {
    child,
    logLines,
    errorLines,
    listLogEntries,
    exitCode: new Promise((resolve) => child.once('close', resolve)),
    listWorkerPids,
    async waitUntilStarted() {
      await pWaitFor(() => hasExited() || hasStarted(), {
        timeout: START_TIMEOUT_MS,
      });
      if (hasExited()) throw new Error(`The service did not start: ${errorLines.join('\n')}`);
    },
  };
}
