import { createApiClient, isApiError } from './apiClient'
import { buildSubscribeUrl } from './subscribeProtocol'

const context = { token: 'jwt', syncToken: 'sync-token' }

function createClient(response: Response) {
  const requests: Request[] = []
  const client = createApiClient({
    baseUrl: 'https://sync.example',
    fetch: async (request) => {
      requests.push(request)
      return response
    }
  })
  return { client, requests }
}

function buildHtmlResponse(status: number) {
  return new Response('<html></html>', {
    status,
    headers: { 'content-type': 'text/html' }
  })
}

describe('createApiClient', () => {
  it('sends the context as headers', async () => {
    const { client, requests } = createClient(
      Response.json({ etag: null, blob: null })
    )

    await client.sync.get({ body: {} }, { context })

    expect(requests[0]?.url).toBe('https://sync.example/api/v1/sync/get')
    expect(requests[0]?.headers.get('authorization')).toBe('Bearer jwt')
    expect(requests[0]?.headers.get('x-sync-token')).toBe('sync-token')
  })

  it('sends no credentials to breach.range', async () => {
    const { client, requests } = createClient(new Response('SUFFIX:1\n'))

    await client.breach.range({ body: { prefix: 'ABCDE' } }, { context })

    expect(requests[0]?.headers.has('authorization')).toBe(false)
    expect(requests[0]?.headers.has('x-sync-token')).toBe(false)
  })

  it('rejects a 200 response that is not the expected JSON', async () => {
    const { client } = createClient(buildHtmlResponse(200))

    await expect(client.sync.get({ body: {} }, { context })).rejects.toThrow(
      /does not match expected schema/
    )
  })
})

describe('isApiError', () => {
  async function captureError(response: Response) {
    const { client } = createClient(response)
    return client.sync.get({ body: {} }).catch((error: unknown) => error)
  }

  it('accepts an error in the shape of the API', async () => {
    const body = { code: 'FORBIDDEN', message: 'sync token does not match' }

    const error = await captureError(Response.json(body, { status: 403 }))

    expect(isApiError(error)).toBe(true)
  })

  it('rejects the error page of a proxy', async () => {
    expect(isApiError(await captureError(buildHtmlResponse(403)))).toBe(false)
  })
})

describe('buildSubscribeUrl', () => {
  it('uses wss for an https base URL with a trailing slash', () => {
    expect(buildSubscribeUrl('https://sync.example/')).toBe(
      'wss://sync.example/api/v1/sync/subscribe'
    )
  })
})
