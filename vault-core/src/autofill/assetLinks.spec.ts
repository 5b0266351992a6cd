import {
  buildAssetLinks,
  createResponse,
  LINKED_APP,
  UNLINKED_APP
} from '../../../dev/stand-ins/sampleSite'
import { ASSET_LINKS_TIMEOUT_MS, checkAssetLinks } from './assetLinks'

const URL = 'https://example.com/.well-known/assetlinks.json'
const DOCUMENT = buildAssetLinks(LINKED_APP)

const checkResponse = (response: Response) =>
  checkAssetLinks({ fetch: async () => response }, 'example.com', LINKED_APP)

it.each([
  ['the login relation', DOCUMENT],
  [
    'the URL relation',
    buildAssetLinks(LINKED_APP, 'delegate_permission/common.handle_all_urls')
  ],
  ['a lower-case fingerprint', DOCUMENT.toLowerCase()],
  ['other statements before it', `[{"include":"x"},null,${DOCUMENT.slice(1)}`]
])('accepts a statement with %s', async (_case, document) => {
  expect(await checkResponse(createResponse(URL, document))).toBe('linked')
})

it.each([
  [
    'another certificate',
    buildAssetLinks({ ...LINKED_APP, fingerprints: UNLINKED_APP.fingerprints })
  ],
  [
    'another package',
    buildAssetLinks({ ...LINKED_APP, packageName: 'com.example.other' })
  ],
  ['another relation', buildAssetLinks(LINKED_APP, 'other/relation')],
  ['an HTML page', '<!doctype html>'],
  ['an object', '{}'],
  ['an oversized document', DOCUMENT + ' '.repeat(300_000)]
])('rejects %s', async (_case, document) => {
  expect(await checkResponse(createResponse(URL, document))).toBe('notLinked')
})

it('rejects a redirected response', async () => {
  const response = createResponse('https://cdn.example.com/file', DOCUMENT)

  expect(await checkResponse(response)).toBe('notLinked')
})

it('rejects an error status', async () => {
  expect(await checkResponse(createResponse(URL, DOCUMENT, 404))).toBe(
    'notLinked'
  )
})

it.each(['localhost', '192.0.2.1', 'router.local', 'com', 'example.com/x?'])(
  'sends no request to %s',
  async (host) => {
    const fetch = jest.fn()

    await checkAssetLinks({ fetch }, host, LINKED_APP)

    expect(fetch).not.toHaveBeenCalled()
  }
)

it('reports a site that does not answer before the timeout', async () => {
  jest.useFakeTimers()
  const fetch = ({ signal }: Request) =>
    new Promise<Response>((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Aborted')))
    )

  const result = checkAssetLinks({ fetch }, 'example.com', LINKED_APP)
  jest.advanceTimersByTime(ASSET_LINKS_TIMEOUT_MS)
  jest.useRealTimers()

  expect(await result).toBe('unreachable')
})
