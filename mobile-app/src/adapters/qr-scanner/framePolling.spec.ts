import { startFramePolling } from './framePolling'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function startPolling(decodeFrame: () => Promise<string | null>) {
  const listeners = { onCodeScanned: jest.fn(), onError: jest.fn() }
  const stopPolling = startFramePolling({ decodeFrame, ...listeners })
  return { stopPolling, ...listeners }
}

it('keeps scanning after a failed frame', async () => {
  const { onCodeScanned } = startPolling(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('preview is not ready'))
      .mockResolvedValueOnce('otpauth://totp/Demo')
  )

  await jest.advanceTimersByTimeAsync(1000)

  expect(onCodeScanned.mock.calls).toEqual([['otpauth://totp/Demo']])
})

it('reports one error when every frame fails', async () => {
  const { onError } = startPolling(() => Promise.reject(new Error('no frame')))

  await jest.advanceTimersByTimeAsync(10_000)

  expect(onError).toHaveBeenCalledTimes(1)
})

it('discards a result that arrives after it is stopped', async () => {
  const { stopPolling, onCodeScanned } = startPolling(
    () => new Promise((resolve) => setTimeout(resolve, 1000, 'late'))
  )
  await jest.advanceTimersByTimeAsync(500)

  stopPolling()
  await jest.advanceTimersByTimeAsync(5000)

  expect(onCodeScanned).not.toHaveBeenCalled()
})
