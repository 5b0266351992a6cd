import { splitCode } from '@sixfold/vault-core/otp/formatCode'
import { generateCode, getTimeStep } from '@sixfold/vault-core/otp/generateCode'
import {
  parseOtpAccount,
  type RawOtpAccount
} from '@sixfold/vault-core/otp/otpAccount'
import { addItems } from '@sixfold/vault-core/vault/itemOperations'
import { encodeWidgetPayload } from '@sixfold/vault-core/widgets/widgetPayload'
import { WidgetPublisher } from '@sixfold/vault-core/widgets/WidgetPublisher'
import { saveWidgetsEnabled } from '@sixfold/vault-core/widgets/widgetSettings'
import codeVectors from '../../../vault-core/src/otp/fixtures/codeVectors.json'
import { buildTestOtpItem, createTestVault } from '../../support/testVault'

export interface GeneratorCase {
  name: string
  payload: string
  /** Unix milliseconds. */
  time: number
  /** `issuer|formatted code|expiry` for each entry. */
  expectedRows: string[]
}

const PERIOD_START = Date.UTC(2027, 0, 12, 9, 42)

const PINNED_ACCOUNTS: RawOtpAccount[] = [
  { issuer: 'Acme' },
  { issuer: 'Bücher 日本 🔑', algorithm: 'SHA256', digits: 7, period: 60 },
  { issuer: '\u0301Combining', algorithm: 'SHA512', digits: 8, period: 15 },
  { issuer: 'Nine digits', digits: 9, period: 86_400, secret: 'ME' },
  {
    issuer: 'Ten digits',
    digits: 10,
    period: 1,
    secret: 'ABCD2345'.repeat(30)
  },
  { issuer: 'Steam', otpType: 'steam' },
  { issuer: '', label: '' }
]

function formatRow(
  { issuer, period }: { issuer: string; period: number },
  code: string,
  time: number
): string {
  const expiry = (getTimeStep(period, time) + 1) * period * 1000
  return `${issuer}|${splitCode(code).join('\u00a0')}|${expiry}`
}

/** An HOTP vector runs as the TOTP code of the time step that equals its counter. */
function buildVectorCases(): GeneratorCase[] {
  return codeVectors.map((vector, index) => {
    const isHotp = vector.otpType === 'hotp'
    const account = parseOtpAccount({
      ...vector,
      issuer: 'Vector',
      otpType: isHotp ? 'totp' : vector.otpType
    })
    const time =
      (isHotp ? vector.counter * vector.period : vector.unixTime) * 1000
    return {
      name: `vector ${index}`,
      payload: encodeWidgetPayload([account]),
      time,
      expectedRows: [formatRow(account, vector.code, time)]
    }
  })
}

async function buildPublisherCases(): Promise<GeneratorCase[]> {
  const { device, session } = await createTestVault()
  await addItems(
    session,
    PINNED_ACCOUNTS.map((account) =>
      buildTestOtpItem(account, { pinned: true })
    )
  )
  await saveWidgetsEnabled(session, true)
  await new WidgetPublisher(session, device.widgets.service, () => {}).start()

  return [PERIOD_START - 1, PERIOD_START, PERIOD_START + 8000].map((time) => ({
    name: `the publisher's payload at ${time}`,
    payload: device.widgets.getPayload() ?? '',
    time,
    expectedRows: session.items
      .listItems('otp')
      .map((entry) =>
        formatRow(
          entry,
          generateCode(device.services.crypto, entry, time),
          time
        )
      )
  }))
}

function buildUnreadableCases(): GeneratorCase[] {
  const validPayload = 'sixfold-pinned-codes/1\ntotp\tSHA1\t6\t30\tYWJj\tAcme'
  return Object.entries({
    'an empty payload': '',
    'a newer version': validPayload.replace('/1', '/2'),
    'a truncated second entry': `${validPayload}\ntotp\tSHA1`,
    'an HOTP entry': validPayload.replace('totp', 'hotp'),
    'an unknown algorithm': validPayload.replace('SHA1', 'MD5'),
    '11 digits': validPayload.replace('\t6\t', '\t11\t'),
    'a period of 0': validPayload.replace('30', '0'),
    'a period that is not a number': validPayload.replace('30', 'x'),
    'an empty secret': validPayload.replace('YWJj', ''),
    'a secret that is not Base64': validPayload.replace('YWJj', '!!!!')
  }).map(([name, payload]) => ({
    name,
    payload,
    time: PERIOD_START,
    expectedRows: []
  }))
}

export async function buildGeneratorCases(): Promise<GeneratorCase[]> {
  return [
    ...buildVectorCases(),
    ...(await buildPublisherCases()),
    ...buildUnreadableCases()
  ]
}
