import { parseOtpAccount, type OtpAccount } from './otpAccount'
import {
  createOtpFormSchema,
  EMPTY_OTP_FORM,
  getChangedOtpFields,
  parseTags,
  toOtpFormValues,
  type OtpFormValues
} from './otpForm'

const VALID_VALUES = {
  ...EMPTY_OTP_FORM,
  issuer: 'Demo',
  secret: 'JBSWY3DPEHPK3PXP'
}

function listErrorCodes(values: Partial<OtpFormValues>, existing?: OtpAccount) {
  const result = createOtpFormSchema(existing).safeParse({
    ...VALID_VALUES,
    ...values
  })
  return result.error?.issues.map((issue) => issue.message) ?? []
}

describe('createOtpFormSchema', () => {
  it.each<[Partial<OtpFormValues>, string]>([
    [{ issuer: ' ' }, 'name_required'],
    [{ label: 'a'.repeat(201) }, 'name_too_long'],
    [{ secret: ' ' }, 'secret_required'],
    [{ secret: 'ABC!' }, 'secret_not_base32'],
    [{ secret: 'JBSW Y3DP EHPK 3PX' }, 'secret_too_short'],
    [{ digits: 5 }, 'digits_out_of_range'],
    [{ digits: 9 }, 'digits_out_of_range'],
    [{ period: '14' }, 'period_out_of_range'],
    [{ period: '121' }, 'period_out_of_range'],
    [{ period: '' }, 'period_out_of_range'],
    [{ otpType: 'hotp', counter: '-1' }, 'counter_invalid'],
    [{ otpType: 'hotp', counter: '9007199254740992' }, 'counter_invalid']
  ])('rejects %j with %s', (values, expectedCode) => {
    expect(listErrorCodes(values)).toEqual([expectedCode])
  })

  it.each<Partial<OtpFormValues>>([
    { issuer: '', label: 'ann' },
    { period: '15' },
    { period: '120' },
    { digits: 8 },
    { otpType: 'hotp', period: 'unused' },
    { otpType: 'steam', period: 'unused', counter: 'unused' }
  ])('accepts %j', (values) => {
    expect(listErrorCodes(values)).toEqual([])
  })

  it('normalises a secret that is typed in lower-case groups', () => {
    const { account } = createOtpFormSchema().parse({
      ...VALID_VALUES,
      secret: 'jbsw y3dp ehpk 3pxp'
    })

    expect(account.secret).toBe('JBSWY3DPEHPK3PXP')
  })

  it('keeps the unusual settings of an existing account', () => {
    const existing = parseOtpAccount({
      issuer: 'Bank',
      secret: 'JBSWY3DP',
      digits: 10,
      period: 300
    })

    const { account } = createOtpFormSchema(existing).parse(
      toOtpFormValues(existing)
    )

    expect(account).toEqual(existing)
  })
})

describe('parseTags', () => {
  it('drops empty and repeated tags', () => {
    expect(parseTags(' Work, ,work,Side project,')).toEqual([
      'Work',
      'Side project'
    ])
  })
})

describe('getChangedOtpFields', () => {
  it('leaves out the counter when only the name has changed', () => {
    const account = parseOtpAccount({
      ...VALID_VALUES,
      otpType: 'hotp',
      counter: 7
    })

    const patch = getChangedOtpFields(
      { ...account, tags: ['Work'], notes: '' },
      { account: { ...account, issuer: 'Renamed' }, tags: ['Work'], notes: '' }
    )

    expect(patch).toEqual({ issuer: 'Renamed' })
  })
})
