/** The production entry as a process of its own, for tests that kill it and benchmarks that load it. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const { scripts } = createRequire(import.meta.url)('../package.json');
/** The arguments that `npm start` passes to Node. */
const NODE_ARGUMENTS = scripts.start.split(' ').slice(1);

/** Resolves once it listens. `stop(signal)` resolves to its exit code. */
export async function startServerProcess(
  environment,
  { root = path.join(import.meta.dirname, '..'), onLog } = {},
) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: root,
    env: { PORT: 0, ...environment },
  });
  const exited = once(child, 'close');
  const complaint = text(child.stderr);

  const url = await new Promise((resolve, reject) => {
    exited.then(async () => reject(new Error(await complaint)));
    createInterface(child.stdout).on('line', (line) => {
      onLog?.(line);
      if (line.includes('"listening"')) resolve(JSON.parse(line).url);
    });
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    process.stderr.write(await complaint);
    return (await exited)[0];
  }

  return { url, pid: child.pid, stop };
}
