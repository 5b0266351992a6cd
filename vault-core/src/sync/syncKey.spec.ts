import { SAMPLE_SYNC_KEY as syncKey } from '../../../dev/sample-vault/seedSync'
import { nodeCrypto } from '../../../test/support/nodeCrypto'
import {
  encodePairingCode,
  formatSyncKey,
  generateSyncKey,
  parsePairingCode,
  parseSyncKey
} from './syncKey'

const keyText = formatSyncKey(syncKey)

it('parses a generated key', () => {
  const newKey = generateSyncKey(nodeCrypto)

  expect(parseSyncKey(formatSyncKey(newKey))).toEqual({
    status: 'success',
    syncKey: newKey
  })
})

it.each([
  ['lower case', keyText.toLowerCase()],
  ['spaces and a line break', ` ${keyText.replaceAll('-', ' ')}\n`],
  ['en dashes', keyText.replaceAll('-', '–')],
  ['the letter l for 1', keyText.replace('1', 'l')]
])('accepts a key typed with %s', (_description, text) => {
  expect(parseSyncKey(text)).toEqual({ status: 'success', syncKey })
})

it('detects a wrong character at every index', () => {
  const statuses = syncKey.split('').map((character, index) => {
    const replacement = character === 'A' ? 'B' : 'A'
    return parseSyncKey(
      syncKey.slice(0, index) + replacement + syncKey.slice(index + 1)
    ).status
  })

  expect(new Set(statuses)).toEqual(new Set(['mistyped']))
})

it('reports a character outside the alphabet as mistyped', () => {
  expect(parseSyncKey(`U${syncKey.slice(1)}`).status).toBe('mistyped')
})

it('reports a missing group as the wrong length', () => {
  expect(parseSyncKey(syncKey.slice(4)).status).toBe('wrong_length')
})

it('reads the key and the address back from a QR code', () => {
  const pairingCode = { syncKey, email: 'ann+phone@example.com' }

  expect(parsePairingCode(encodePairingCode(pairingCode))).toEqual(pairingCode)
})

it('ignores another kind of QR code', () => {
  expect(parsePairingCode('otpauth://totp/Demo?secret=JBSWY3DP')).toBeNull()
})
