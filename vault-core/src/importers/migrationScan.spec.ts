import { importContent } from '../../../test/fixtures/import/fixtureEncoding'
import { addMigrationUri, type MigrationScan } from './migrationScan'

const PREFIX = 'otpauth-migration://offline?data='
const [FIRST, SECOND, THIRD] = [
  'CikKFFupPJ2wz%2Fk%2FUrUh10IOQ%2FbtonhPEgV1c2VyMBoEQWNtZSABKAEwAhABGAM%3D',
  'CikKFL%2BLRTDY0kbddKxToTRxu6F5Qd%2F3EgV1c2VyMRoEQWNtZSABKAEwAhABGAMgAQ%3D%3D',
  'CikKFMTqIbs2W77q9fLGVIg%2BVtEeQ8ROEgV1c2VyMhoEQWNtZSABKAEwAhABGAMgAg%3D%3D'
].map((data) => PREFIX + data) as [string, string, string]

function scanUris(uris: string[]): MigrationScan {
  return uris.reduce<MigrationScan | null>(addMigrationUri, null)!
}

it.each([
  ['a literal plus', '++++////'],
  ['percent escapes', '%2B%2B%2B%2B%2F%2F%2F%2F'],
  ['a space for a plus', '    ////'],
  ['the URL alphabet', '----____']
])('decodes Base64 with %s', async (_name, part) => {
  const { items } = await importContent(
    `${PREFIX}CicKFAAA${part}MTIzNDU2Nzg5MDEyEgNhbm4aBEFjbWUgASgBMAIQARgB`
  )

  expect(items).toMatchObject([
    {
      content: {
        issuer: 'Acme',
        label: 'ann',
        secret: 'AAAPX35677776MJSGM2DKNRXHA4TAMJS',
        algorithm: 'SHA1',
        digits: 6,
        period: 30
      }
    }
  ])
})

it('counts a repeated code once', () => {
  const uris = [THIRD, FIRST, FIRST, SECOND]

  const counts = uris.map(
    (_, index) => scanUris(uris.slice(0, index + 1)).uris.filter(Boolean).length
  )

  expect(counts).toEqual([1, 2, 2, 3])
})

it('imports codes in export order, whatever the scan order', async () => {
  const { items } = await importContent(
    scanUris([THIRD, FIRST, SECOND]).uris.join('\n')
  )

  expect(items).toMatchObject([
    { content: { label: 'user0', secret: 'LOUTZHNQZ74T6UVVEHLUEDSD63W2E6CP' } },
    { content: { label: 'user1', secret: 'X6FUKMGY2JDN25FMKOQTI4N3UF4UDX7X' } },
    { content: { label: 'user2', secret: 'YTVCDOZWLO7OV5PSYZKIQPSW2EPEHRCO' } }
  ])
})

it('rejects a code of another export', () => {
  const scan = scanUris([
    `${PREFIX}CicKFDEyMzQ1Njc4OTAxMjM0NTY3ODkwEgNhbm4aBEFjbWUgASgBMAIQARgCKCk%3D`
  ])

  expect(() =>
    addMigrationUri(
      scan,
      `${PREFIX}Ch0KCkhlbGxvId6tvu8SA2JvYhoEQWNtZSABKAEwAhABGAIgASgq`
    )
  ).toThrow(expect.objectContaining({ code: 'batch_id_mismatch' }))
})

it('rejects a code that ends inside a secret', () => {
  expect(() => scanUris([FIRST.slice(0, PREFIX.length + 12)])).toThrow(
    expect.objectContaining({ code: 'damaged_file' })
  )
})

it('reports the codes that an export lacks', async () => {
  expect(await importContent(SECOND)).toMatchObject({ missingBatchCount: 2 })
})
