import { createDatabaseIfMissing, getDatabaseUrl } from './database'
import { DEV_PORTS } from './devPorts'
import { startBackend } from './startBackend'

async function runDevBackend() {
  const databaseUrl = getDatabaseUrl()
  await createDatabaseIfMissing(databaseUrl)

  console.log(
    'Compiling the server. The first build takes minutes; the app works meanwhile.'
  )
  const backend = await startBackend({
    databaseUrl,
    ports: DEV_PORTS,
    // Like Metro, the API is reachable from a phone on the same network.
    host: '0.0.0.0',
    onLogLine: console.log
  })
  console.log(`API: ${backend.url}  Mailbox: ${backend.mailbox.url}/messages`)

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, backend.stop)
  }
}

runDevBackend().catch((error: Error) => {
  console.error(`${error.message} The app runs without sync.`)
  process.exitCode = 1
})
