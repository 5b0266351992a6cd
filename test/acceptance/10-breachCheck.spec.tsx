import { screen } from '@testing-library/react-native'
import { buildLoginItem } from '../../dev/sample-vault/sampleLogins'
import { findScore, launchPremiumApp } from '../support/loginScreens'
import { press } from '../support/userActions'

async function openSecurityCentre() {
  const device = await launchPremiumApp({
    items: [buildLoginItem({ password: 'password123' })]
  })
  await press('Security centre')
  await findScore(95)
  return device
}

it('lowers the score by 10', async () => {
  await openSecurityCentre()

  await press('Check now')

  expect(await findScore(85)).toBeOnTheScreen()
})

it('flags the login as breached', async () => {
  await openSecurityCentre()
  await press('Check now')
  await findScore(85)

  await press('Back')
  await press(/Logins/, 'tab')

  expect(
    await screen.findByRole('button', { name: /^Demo/ })
  ).toHaveTextContent(/Breached/)
})

it('sends five hex digits and no credentials', async () => {
  const device = await openSecurityCentre()

  await press('Check now')
  await findScore(85)

  const messages = device.network.getSentMessages()
  expect(messages.map((message) => message.body)).toEqual([
    '{"prefix":"CBFDA"}'
  ])
  expect(Object.keys(messages[0]!.headers)).toEqual(['content-type'])
})
