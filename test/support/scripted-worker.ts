/** A pool worker that misbehaves on request, and otherwise describes its process. */
export default function runCommand(command: 'describe' | 'throw' | 'crash' | 'hang') {
  if (command === 'throw') throw new Error('Scripted failure');
  if (command === 'crash') process.kill(process.pid, 'SIGKILL');
  if (command === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return { pid: process.pid, environment: { ...process.env } };
}
