import { screen } from '@testing-library/react-native'
import { buildOtpItem } from '../../dev/sample-vault/sampleItems'
import { readCode } from '../support/codeRows'
import { launchUnlockedApp, restartApp } from '../support/renderApp'
import { press } from '../support/userActions'

// RFC 4226, appendix D: the secret "12345678901234567890" and its codes for counters 0 to 2.
const RFC_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ'
const RFC_CODES = ['755224', '287082', '359152']

const launchWithHotpEntry = () =>
  launchUnlockedApp({
    items: [buildOtpItem({ otpType: 'hotp', secret: RFC_SECRET, counter: 0 })]
  })

it('shows the RFC 4226 codes for counters 1 and 2 after two presses of Next', async () => {
  await launchWithHotpEntry()
  const codes = [await readCode('Demo')]

  await press('Next code for Demo')
  codes.push(await readCode('Demo'))
  await press('Next code for Demo')
  codes.push(await readCode('Demo'))

  expect(codes).toEqual(RFC_CODES)
})

it('keeps the counter at 2 after a restart', async () => {
  const device = await launchWithHotpEntry()
  await press('Next code for Demo')
  await press('Next code for Demo')

  await restartApp(device)

  expect(await readCode('Demo')).toBe(RFC_CODES[2])
  await press('Details of Demo')
  expect(await screen.findByText('2')).toBeOnTheScreen()
})
