import { renderHook } from '@testing-library/react-native'
import type { ReactNode } from 'react'
import { createTestDevice } from '../../../../test/support/testDevice'
import { AppScopeContext } from '../../stores/scopes'
import { useClockValue } from './codeClock'

it('gives React a stable snapshot while the clock advances during the first render', async () => {
  const { services } = await createTestDevice()
  let time = 0
  jest.spyOn(services.clock, 'getTime').mockImplementation(() => ++time)
  const logError = jest.spyOn(console, 'error')
  const app = { services }

  renderHook(() => useClockValue((tickTime) => tickTime), {
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppScopeContext value={app}>{children}</AppScopeContext>
    )
  })

  expect(logError).not.toHaveBeenCalled()
})
