import { startBackend } from '../../dev/backend/startBackend'
import { describeApiContract } from './apiContract'
import { connectToBackend } from './realServer'

describeApiContract('the Rust server', async () =>
  connectToBackend(await startBackend())
)
