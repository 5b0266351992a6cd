import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl
} from './database'
import type { BackendPorts } from './devPorts'
import { LOOPBACK_HOST } from './listen'
import { startMailbox, type Mailbox } from './mailbox'
import {
  buildServer,
  startServerProcess,
  type BuildProfile,
  type ServerProcess
} from './serverProcess'
import { startStoreMocks, type StoreMocks } from './storeMocks'

/** Constant, so that a development sign-in survives a restart. */
const AUTH_SECRET = 'sixfold-local-development-secret'
const FREE_PORTS: BackendPorts = { api: 0, smtp: 0, mailbox: 0, stores: 0 }

export interface BackendOptions {
  /** Created if missing. The default is a temporary database that `stop` drops. */
  databaseUrl?: string
  /** The default is free ports. */
  ports?: BackendPorts
  /** The interface that the API listens on. The default is loopback. */
  host?: string
  profile?: BuildProfile
  onLogLine?: (line: string) => void
}

/** `url` is the API's base URL. */
export interface Backend extends ServerProcess {
  databaseUrl: string
  mailbox: Mailbox
  stores: StoreMocks
}

/** Builds and starts the real server, with local stand-ins for SMTP and the stores. */
export async function startBackend(
  options: BackendOptions = {}
): Promise<Backend> {
  const {
    ports = FREE_PORTS,
    host = LOOPBACK_HOST,
    profile = 'debug'
  } = options
  const databaseUrl = options.databaseUrl ?? generateTemporaryDatabaseUrl()

  const cleanups: (() => Promise<void>)[] = []
  async function stop() {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup()
  }

  try {
    await createDatabaseIfMissing(databaseUrl)
    if (!options.databaseUrl) cleanups.push(() => dropDatabase(databaseUrl))
    const mailbox = await startMailbox(ports.smtp, ports.mailbox)
    cleanups.push(mailbox.stop)
    const stores = await startStoreMocks(ports.stores)
    cleanups.push(stores.stop)

    const environment = {
      ...stores.environment,
      AUTH_SECRET,
      DATABASE_URL: databaseUrl,
      LISTEN_ADDRESS: `${host}:${ports.api}`,
      MAIL_FROM: 'Sixfold <no-reply@sixfold.example>',
      // Every local client has the same IP address.
      REQUESTS_PER_IP_PER_HOUR: '10000',
      SMTP_URL: mailbox.smtpUrl
    }
    const binaryPath = await buildServer(profile)
    const server = await startServerProcess(
      binaryPath,
      environment,
      options.onLogLine
    )
    cleanups.push(server.stop)
    return { ...server, databaseUrl, mailbox, stores, stop }
  } catch (error) {
    await stop()
    throw error
  }
}
