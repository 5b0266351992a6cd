import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'

import { LOOPBACK_HOST, type RunningService } from './listen'

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server')

export type BuildProfile = 'debug' | 'release'

export interface ServerProcess extends RunningService {
  pid: number
}

/** Compiles the server if its source has changed, and returns the binary's path. */
export async function buildServer(profile: BuildProfile): Promise<string> {
  const profileArguments = profile === 'release' ? ['--release'] : []
  const cargo = spawn(
    'cargo',
    ['build', '--quiet', '--locked', ...profileArguments],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit']
    }
  )
  const [exitCode] = await once(cargo, 'exit')
  if (exitCode !== 0) throw new Error(`cargo build exited with ${exitCode}`)

  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'target'
  return path.resolve(
    SERVER_DIRECTORY,
    targetDirectory,
    profile,
    'sixfold-server'
  )
}

/** Resolves once the server accepts connections. */
export async function startServerProcess(
  binaryPath: string,
  environment: Record<string, string>,
  onLogLine?: (line: string) => void
): Promise<ServerProcess> {
  const child = spawn(binaryPath, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      RUST_LOG: 'warn,sixfold_server=info',
      ...environment
    },
    stdio: ['ignore', 'pipe', 'inherit']
  })
  const closed = once(child, 'close')
  const lines = createInterface(child.stdout)
  if (onLogLine) lines.on('line', onLogLine)

  const port = await new Promise<string>((resolve, reject) => {
    let lastLine = ''
    lines.on('line', (line) => {
      lastLine = line
      const match = /"listening","address":"[^"]*:(\d+)"/.exec(line)
      if (match?.[1]) resolve(match[1])
    })
    closed.then(() => reject(new Error(`server exited: ${lastLine}`)), reject)
  })
  if (!onLogLine) {
    // Discard the log without splitting it, so that a benchmark does not measure this process.
    lines.close()
    child.stdout.resume()
  }

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    pid: Number(child.pid),
    async stop() {
      child.kill('SIGTERM')
      await closed
    }
  }
}
