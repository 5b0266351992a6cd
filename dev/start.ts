import { concurrently } from 'concurrently'

// The app works offline, so it keeps running when the server cannot start.
const { result } = concurrently(
  [
    { name: 'server', command: 'tsx dev/backend/runDevBackend.ts' },
    { name: 'metro', command: 'npm start -w mobile-app' },
    { name: 'preview', command: 'npm run preview' }
  ],
  { prefixColors: 'auto' }
)

result.catch(() => {
  process.exitCode = 1
})
