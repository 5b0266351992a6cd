import { readFileSync, statSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { assertFileSize } from '@sixfold/vault-core/importers/limits'
import { ImportError } from '@sixfold/vault-core/importers/importError'
import {
  readImport,
  type ImportResult
} from '@sixfold/vault-core/importers/readImport'
import type { ItemType } from '@sixfold/vault-core/vault/items'
import { nodeCrypto } from '../../test/support/nodeCrypto'

const USAGE =
  'Usage: npm run -s import:inspect -- FILE [--password PASSWORD] [--items]'

function summarizeResult({ source, items, skippedRows }: ImportResult) {
  const countItems = (type: ItemType) =>
    items.filter(({ content }) => content.type === type).length
  const otpEntries = items.flatMap(({ content, counter }) => {
    if (content.type !== 'otp') return []
    const { otpType, issuer, label, secret, algorithm, digits, period } =
      content
    const movingFactor = otpType === 'hotp' ? { counter } : { period }
    return {
      type: otpType,
      issuer,
      label,
      secret,
      algorithm,
      digits,
      ...movingFactor
    }
  })
  return {
    source,
    otpEntries,
    loginCount: countItems('login'),
    noteCount: countItems('note'),
    passkeyCount: countItems('passkey'),
    unsupportedCount: skippedRows.length,
    skippedRows
  }
}

/** Link ids are random, and would make two runs differ. */
function listContents({ items }: ImportResult) {
  return items.map(({ content }) => ({ ...content, otpEntryId: undefined }))
}

async function inspectImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { password: { type: 'string' }, items: { type: 'boolean' } },
    allowPositionals: true
  })
  const [path] = positionals
  if (!path) throw new Error(USAGE)

  assertFileSize(statSync(path).size)
  const result = await readImport(readFileSync(path), {
    crypto: nodeCrypto,
    importTime: 0,
    password: values.password
  })
  const items = values.items ? listContents(result) : undefined
  console.log(JSON.stringify({ ...summarizeResult(result), items }, null, 2))
}

inspectImport().catch((error: Error) => {
  console.error(
    error instanceof ImportError
      ? `${error.code}: ${error.message}`
      : error.message
  )
  process.exitCode = 1
})
