import { brandIcons } from './brandIcons.generated'
import { createBrandIndex, findBrand } from './findBrand'

const index = createBrandIndex(brandIcons)

it.each([
  ['GitHub', 'github'],
  ['GitHub (work)', 'github'],
  ['Proton Mail', 'protonmail'],
  ['Twitter', 'x'],
  ['Battle.net', 'battledotnet'],
  ['https://accounts.google.com/signin', 'google'],
  ['www.ebay.co.uk', 'ebay']
])('finds the brand of %s', (text, expectedKey) => {
  expect(findBrand(index, text)?.path).toBe(index.get(expectedKey)!.path)
})

it.each(['', 'Office VPN', 'github.example.com', 'X server', 'constructor'])(
  'finds no brand for "%s"',
  (text) => {
    expect(findBrand(index, text)).toBeUndefined()
  }
)
