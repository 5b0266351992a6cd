import { getSiteDomain, getWebUrl } from './loginUrls'

it.each([
  ['example.com', 'https://example.com'],
  [' example.com/login?next=a:b ', 'https://example.com/login?next=a:b'],
  ['http://example.com', 'http://example.com'],
  ['HTTPS://Example.com/Path', 'https://Example.com/Path'],
  ['nas.local:5001/admin', 'https://nas.local:5001/admin'],
  ['192.168.1.1:8080', 'https://192.168.1.1:8080'],
  ['bücher.example', 'https://bücher.example']
])('opens %j as %s', (text, expectedUrl) => {
  expect(getWebUrl(text)).toBe(expectedUrl)
})

it.each([
  '',
  'my bank',
  'https://',
  'javascript:alert(1)',
  ' JavaScript:alert(1)',
  'file:///etc/hosts',
  'intent://scan/#Intent;end',
  'data:text/html,hello',
  'mailto:ann@example.com',
  'tel:5551234567',
  'otpauth://totp/Demo?secret=JBSWY3DPEHPK3PXP',
  'androidapp://com.example.app'
])('does not open %j', (text) => {
  expect(getWebUrl(text)).toBeNull()
})

it.each([
  ['https://accounts.example.co.uk/a', 'example.co.uk'],
  ['WWW.Example.com', 'example.com'],
  ['https://example.com@other.org', 'other.org'],
  ['192.168.1.1:8080', '192.168.1.1']
])('finds the site of %s', (text, expectedDomain) => {
  expect(getSiteDomain(text)).toBe(expectedDomain)
})
