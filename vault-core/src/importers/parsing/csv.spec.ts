import { importContent } from '../../../../test/fixtures/import/fixtureEncoding'

const HEADER = ['name', 'url', 'username', 'password', 'note']
const ROWS = [
  ['Acme', 'https://acme.example', 'ann', ' a,b;"c" ', 'Line 1\nLine 2'],
  ['Café', '', 'bob', '0012', '']
]

function formatCsv(rows: string[][], delimiter = ','): string {
  const quoteCell = (cell: string) =>
    /[",;\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell
  return rows.map((cells) => cells.map(quoteCell).join(delimiter)).join('\n')
}

const ORIGINAL = formatCsv([HEADER, ...ROWS])

it('keeps a password exactly as it is written', async () => {
  const { items } = await importContent(ORIGINAL)

  expect(items).toMatchObject([
    { content: { password: ' a,b;"c" ' } },
    { content: { password: '0012' } }
  ])
})

it.each([
  ['semicolons', formatCsv([HEADER, ...ROWS], ';')],
  ['tabs', formatCsv([HEADER, ...ROWS], '\t')],
  ['a space after each comma', formatCsv([HEADER, ...ROWS], ', ')],
  [
    'a space after each comma, except before a quote',
    formatCsv([HEADER, ...ROWS], ', ').replaceAll(', "', ',"')
  ],
  ['a byte order mark', `\ufeff${ORIGINAL}`],
  ['CRLF', ORIGINAL.replaceAll('\n', '\r\n')],
  [
    'an upper-case header',
    formatCsv([HEADER.map((name) => name.toUpperCase()), ...ROWS])
  ],
  [
    'empty rows',
    formatCsv([[], HEADER, ['', '', '', '', ''], ...ROWS, [], []])
  ],
  ['a title row', `My passwords,,,,\n\n${ORIGINAL}`],
  ['a sep line', `sep=;\n${formatCsv([HEADER, ...ROWS], ';')}`],
  ['a repeated header', formatCsv([HEADER, HEADER, ...ROWS])],
  [
    'reordered columns',
    formatCsv([HEADER, ...ROWS].map((cells) => cells.toReversed()))
  ]
])('gives the same result with %s', async (_name, text) => {
  expect(await importContent(text)).toEqual(await importContent(ORIGINAL))
})

it('puts an unknown column in the notes', async () => {
  const { items } = await importContent(
    'name,url,username,password,PIN\nAcme,,ann,hunter2,1234'
  )

  expect(items[0]?.content).toMatchObject({ notes: 'PIN: 1234' })
})

it('reads the rows after one with an unbalanced quote', async () => {
  const result = await importContent(
    `${HEADER.join()}\n"Broken,,ann,x,\n${formatCsv(ROWS)}`
  )

  expect(result).toMatchObject({
    items: [{ content: { title: 'Acme' } }, { content: { title: 'Café' } }],
    skippedRows: [{ rowNumber: 1, reason: 'malformed_row' }]
  })
})

it('reads each row once across batches', async () => {
  const titles = Array.from({ length: 2500 }, (_, index) => `Site ${index}`)

  const { items } = await importContent(
    formatCsv([HEADER, ...titles.map((title) => [title, '', 'ann', 'a\nb'])])
  )

  expect(items).toMatchObject(titles.map((title) => ({ content: { title } })))
})
