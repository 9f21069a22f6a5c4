/** Runs a Node server that prints `Listening on port <number>` as a child process. */
import { spawn } from 'node:child_process';

export type Environment = Record<string, string>;

export interface ServerProcess {
  url: string;
  /** Everything written to standard output and standard error so far. */
  getOutput: () => string;
  /** Sends SIGTERM and resolves with the exit code. */
  terminate: () => Promise<number | null>;
}

export async function startServerProcess(
  scriptPath: string,
  env: Environment,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [scriptPath], { env: { ...process.env, ...env } });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));
  let output = '';

  const port = await new Promise<string>((resolve, reject) => {
    const appendOutput = (chunk: Buffer) => {
      output += chunk.toString();
      const listeningPort = /Listening on port (\d+)\D/.exec(output)?.[1];
      if (listeningPort) resolve(listeningPort);
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.once('error', reject);
    child.once('close', (code) => reject(new Error(`Server exited with code ${code}:\n${output}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    getOutput: () => output,
    terminate: () => {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
