import { Worker } from 'node:worker_threads';

// CPU time rather than elapsed time, so that a busy machine does not refuse a good file.
const limits = { cpuMicroseconds: 5_000_000, memoryGrowthBytes: 250 * 1024 * 1024 };

// A separate thread, because the task may never yield. V8's own heap limit ignores buffers.
const watchdogSource = `
  const { parentPort, workerData: limits } = require('node:worker_threads');
  let timer;
  parentPort.on('message', (command) => {
    clearInterval(timer);
    if (command === 'stop') return;
    const startUsage = process.cpuUsage();
    const startBytes = process.memoryUsage.rss();
    timer = setInterval(() => {
      const isOverLimit =
        process.cpuUsage(startUsage).user > limits.cpuMicroseconds ||
        process.memoryUsage.rss() - startBytes > limits.memoryGrowthBytes;
      if (isOverLimit) process.kill(process.pid, 'SIGKILL');
    }, 20);
  });
`;

const watchdog = new Worker(watchdogSource, { eval: true, workerData: limits, execArgv: [] });
watchdog.unref();

// systemd and Ctrl-C signal every process. Exiting in a task would refuse a good file as too complex.
const stopSignals = ['SIGINT', 'SIGTERM'];
const ignoreSignal = (): void => undefined;

/** Kills this whole process if `task` exceeds a limit. Only a pool's worker may import this. */
export async function runWithResourceLimits<Result>(task: () => Promise<Result>): Promise<Result> {
  watchdog.postMessage('start');
  for (const signal of stopSignals) process.on(signal, ignoreSignal);
  try {
    return await task();
  } finally {
    watchdog.postMessage('stop');
    for (const signal of stopSignals) process.off(signal, ignoreSignal);
  }
}
