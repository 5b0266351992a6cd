import fc from 'fast-check'
import { parseBackupCodes } from './parseBackupCodes'

function parseValues(text: string): string[] {
  return parseBackupCodes(text).codes.map((code) => code.value)
}

const CODES = ['4f2a-91c7', 'b803-5de1', '77ac-0f39', 'e5d4-2b68']

describe('parseBackupCodes', () => {
  it.each([
    ['one a line', '4f2a-91c7\nb803-5de1\n77ac-0f39\ne5d4-2b68'],
    [
      'CRLF, a byte order mark and empty lines',
      '\ufeff4f2a-91c7\r\n\r\n b803-5de1 \r\n77ac-0f39\r\ne5d4-2b68\r\n'
    ],
    ['numbers', '1. 4f2a-91c7\n2) b803-5de1\n3: 77ac-0f39\n4.e5d4-2b68'],
    ['bare numbers', '1 4f2a-91c7\t3 77ac-0f39\n2 b803-5de1\t4 e5d4-2b68'],
    ['bullets', '* 4f2a-91c7\n- b803-5de1\n• 77ac-0f39\n[ ] e5d4-2b68'],
    ['tabs', '4f2a-91c7\tb803-5de1\n77ac-0f39\te5d4-2b68'],
    ['single spaces', '4f2a-91c7 b803-5de1 77ac-0f39 e5d4-2b68'],
    ['commas and quotes', '"4f2a-91c7","b803-5de1", 77ac-0f39;e5d4-2b68'],
    [
      'a table',
      '| 4f2a-91c7 | b803-5de1 |\n|---|---|\n| 77ac-0f39 | e5d4-2b68 |'
    ],
    [
      'numbered columns',
      '1. 4f2a-91c7 3. 77ac-0f39\n2. b803-5de1 4. e5d4-2b68'
    ],
    [
      'numbers in their own column',
      '1.\t4f2a-91c7\t3.\t77ac-0f39\n2.\tb803-5de1\t4.\te5d4-2b68'
    ],
    [
      'labels',
      'Code 1: 4f2a-91c7\nCode 2: b803-5de1\nCode 3: 77ac-0f39\nCode 4: e5d4-2b68'
    ],
    [
      'a heading',
      `Recovery\nBACKUP CODES\nKeep them safe\n-----\n${CODES.join('\n')}`
    ],
    [
      'a date and an address',
      `2027-01-05\nann99@example.com\n${CODES.join('\n')}`
    ],
    ['a repeated code', [...CODES, CODES[0]].join('\n')]
  ])('reads a block with %s', (_name, text) => {
    expect(parseValues(text)).toEqual(CODES)
  })

  it('reads numbered columns whose codes contain spaces', () => {
    const text = `SAVE YOUR BACKUP CODES

1. 4821 9034\t\t 3. 6147 2285
2. 3319 6402\t\t 4. 7750\u00a01268

* These codes were generated on: Jan 5, 2027.`

    expect(parseValues(text)).toEqual([
      '4821 9034',
      '3319 6402',
      '6147 2285',
      '7750 1268'
    ])
  })

  it.each([
    ['digits in groups of two', ['12 34 56 78', '23 45 67 89']],
    ['groups of three', ['123 456 789', '234 567 891']],
    ['letters only, with a space', ['kqzw mxrt', 'plvn hbcd']],
    ['letters only, among codes with digits', ['4f2a91c7', 'abcdefab']],
    ['groups of unequal length', ['12 345 678', '23 456 789']],
    ['mixed case', ['Kqzw-7XrT', 'p2Vn-Hb4d']],
    ['a shorter last group', ['K7QM 2RZE W9TB LX']],
    ['a capital and digits', ['R12345', 'R67890']],
    ['one long key', ['K7QM 2RZE W9TB LX4N ABCD EFGH 2345 6723']],
    ['a leading pair of digits', ['12-345678', '34abcd56']]
  ])('keeps codes of %s as written', (_name, codes) => {
    expect(parseValues(codes.join('\n'))).toEqual(codes)
  })

  it.each([
    ['GITHUB', '123456'],
    ['LinkedIn', '4f2a91c7'],
    ['June 2027', '4821 9034']
  ])(
    'skips the heading %s, which is as long as the code %s',
    (heading, code) => {
      expect(parseValues(`${heading}\n${code}`)).toEqual([code])
    }
  )

  it('reads a single code after its label', () => {
    expect(parseValues('Your recovery code is: KQZWM-XRTPL-VNHBC')).toEqual([
      'KQZWM-XRTPL-VNHBC'
    ])
  })

  it('marks a code that the site lists as used', () => {
    const { codes } = parseBackupCodes('* 4f2a-91c7 (used)\n* b803-5de1')

    expect(codes.map((code) => code.isUsed)).toEqual([true, false])
  })

  it('returns the lines that are not codes', () => {
    const { otherLines } = parseBackupCodes(
      'Codes for ann, from today\n4f2a-91c7'
    )

    expect(otherLines).toEqual(['Codes for ann, from today'])
  })

  it('finds no code in a sentence', () => {
    expect(parseValues('Call the bank before 10, then ask for Ann.')).toEqual(
      []
    )
  })

  it('accepts a known value of any shape', () => {
    const { codes } = parseBackupCodes('p@ss, word', ['p@ss, word'])

    expect(codes).toEqual([{ value: 'p@ss, word', isUsed: false }])
  })

  it('returns generated codes unchanged in any layout', () => {
    const codesArbitrary = fc
      .constantFrom(
        /^[a-f\d]{5}-[a-f\d]{5}$/,
        /^\d{4} \d{4}$/,
        /^[a-z\d]{8}$/,
        /^[A-Z\d]{4} [A-Z\d]{4} [A-Z\d]{4}$/,
        /^\d{6}$/
      )
      .chain((pattern) =>
        fc.uniqueArray(fc.stringMatching(pattern), {
          minLength: 2,
          maxLength: 16
        })
      )
    const separatorArbitrary = fc.constantFrom('\n', '\t', '   ', ', ')

    fc.assert(
      fc.property(
        codesArbitrary,
        separatorArbitrary,
        fc.boolean(),
        (codes, separator, isNumbered) => {
          const cells = codes.map((code, index) =>
            isNumbered ? `${index + 1}. ${code}` : code
          )
          expect(
            parseValues(`Your backup codes\n${cells.join(separator)}`)
          ).toEqual(codes)
        }
      ),
      { seed: 1, numRuns: 500 }
    )
  })
})
