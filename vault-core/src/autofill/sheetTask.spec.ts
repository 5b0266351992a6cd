import {
  BROWSER,
  buildAssertionRequest,
  buildFormRequest,
  buildRegistrationRequest,
  LINKED_APP,
  serveAssetLinks,
  UNLINKED_APP
} from '../../../dev/stand-ins/sampleSite'
import { resolveSheetRequest } from './sheetTask'

const transport = {
  fetch: async (request: Request) => serveAssetLinks(request)
}
const resolveRequest = (request: unknown) =>
  resolveSheetRequest(transport, JSON.stringify(request))

const URL = 'https://example.com'
const RP_ID = 'example.com'
const FAKE_BROWSER = { ...BROWSER, fingerprints: UNLINKED_APP.fingerprints }

describe('a form', () => {
  it.each([
    ['site', 'a known browser', BROWSER, URL],
    ['site', "the site's own app", LINKED_APP, URL],
    ['unverified', 'another app', UNLINKED_APP, URL],
    ['unverified', "an app with a browser's package name", FAKE_BROWSER, URL],
    ['unknown', "a browser's own dialog", BROWSER, null]
  ])('has the requester %s in %s', async (kind, _case, app, url) => {
    expect(await resolveRequest(buildFormRequest({ app, url }))).toMatchObject({
      requester: { kind }
    })
  })

  it("links a native form to the site in the app's package name", async () => {
    expect(
      await resolveRequest(buildFormRequest({ app: LINKED_APP, url: null }))
    ).toMatchObject({ requester: { linkedSite: { host: 'example.com' } } })
  })

  it('does not link an app that only borrows the package name', async () => {
    const app = { ...LINKED_APP, fingerprints: UNLINKED_APP.fingerprints }

    expect(
      await resolveRequest(buildFormRequest({ app, url: null }))
    ).toMatchObject({ requester: { linkedSite: null } })
  })
})

describe('a passkey request', () => {
  const browserRequest = buildAssertionRequest({ rpId: RP_ID, app: BROWSER })

  it.each([
    [
      'an unlisted app',
      buildAssertionRequest({ rpId: RP_ID, app: UNLINKED_APP })
    ],
    [
      'an origin from an unknown browser',
      { ...browserRequest, app: FAKE_BROWSER }
    ],
    ['an http origin', { ...browserRequest, origin: 'http://example.com' }],
    [
      "an app's own client data hash",
      { ...browserRequest, app: LINKED_APP, origin: undefined }
    ]
  ])('is refused for %s', async (_case, request) => {
    expect(await resolveRequest(request)).toMatchObject({
      cause: 'untrustedCaller'
    })
  })

  it('is refused for an app while the site is unreachable', async () => {
    const request = buildAssertionRequest({ rpId: RP_ID, app: LINKED_APP })
    const fetch = () => Promise.reject(new TypeError('Network request failed'))

    expect(
      await resolveSheetRequest({ fetch }, JSON.stringify(request))
    ).toMatchObject({ cause: 'unreachable' })
  })

  it('is refused when it does not allow ES256', async () => {
    const request = buildRegistrationRequest({
      rpId: RP_ID,
      algorithms: [-257]
    })

    expect(await resolveRequest(request)).toMatchObject({
      cause: 'unsupportedAlgorithm'
    })
  })

  it("takes a missing rpId from the browser's origin", async () => {
    expect(
      await resolveRequest({ ...browserRequest, optionsJson: '{}' })
    ).toMatchObject({ kind: 'getPasskey', rpId: RP_ID })
  })

  it('reads credential ids in padded standard Base64', async () => {
    const request = buildAssertionRequest({
      rpId: RP_ID,
      credentialIds: ['+/8=']
    })

    expect(await resolveRequest(request)).toMatchObject({ allowedIds: ['-_8'] })
  })
})

describe('a malformed request', () => {
  const request = buildRegistrationRequest({ rpId: RP_ID })

  it.each([
    ['null', null],
    ['an unknown kind', { kind: 'card' }],
    ['options that are not JSON', { ...request, optionsJson: '{' }],
    [
      'oversized options',
      { ...request, optionsJson: request.optionsJson + ' '.repeat(600_000) }
    ],
    ['a short client data hash', { ...request, clientDataHash: 'AQID' }],
    ['no client data hash on iOS', { ...request, clientDataHash: undefined }],
    ['an rpId with a path', buildRegistrationRequest({ rpId: 'evil.test/a' })],
    [
      'an empty user handle',
      buildRegistrationRequest({ rpId: RP_ID, userName: '' })
    ]
  ])('is refused for %s', async (_case, malformedRequest) => {
    expect(await resolveRequest(malformedRequest)).toEqual({
      kind: 'refusal',
      cause: 'malformed'
    })
  })
})
