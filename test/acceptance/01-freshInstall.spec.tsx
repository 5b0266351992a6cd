import { act } from '@testing-library/react-native'
import { TOTP } from 'otpauth'
import { readCode } from '../support/codeRows'
import { launchFreshApp, TEST_TIME } from '../support/renderApp'
import { press } from '../support/userActions'

it('shows the reference code after onboarding with biometrics and scanning a QR code', async () => {
  const device = await launchFreshApp()
  await press('Create my vault')
  await press(/^Face ID/, 'radio')
  await press('Continue')

  await press('Scan')
  await act(async () =>
    device.qrScanner.showCode(
      'otpauth://totp/Demo:ann?secret=JBSWY3DPEHPK3PXP&issuer=Demo'
    )
  )
  await press('Done')

  const reference = new TOTP({ secret: 'JBSWY3DPEHPK3PXP', digits: 6 })
  expect(await readCode('Demo')).toBe(
    reference.generate({ timestamp: TEST_TIME })
  )
})
