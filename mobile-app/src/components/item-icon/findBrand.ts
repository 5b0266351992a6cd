export interface Brand {
  hex: string
  /** SVG path data in a 24×24 box. */
  path: string
}

export interface BrandIcon extends Brand {
  /** The names and domains that select this icon, as `toBrandKey` writes them. */
  keys: string[]
}

export type BrandIndex = ReadonlyMap<string, Brand>

/** Labels that precede a country code in a public suffix, as in `co.uk`. */
const SECOND_LEVEL_LABELS = ['co', 'com', 'org', 'net', 'ac', 'gov', 'ne']
const HOST_PATTERN = /^(?:[a-z]+:\/\/)?((?:[a-z\d-]+\.)+[a-z]{2,})(?:[:/?#]|$)/i
const MIN_PREFIX_LENGTH = 3

export function toBrandKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s.,:;'’!&+_()/-]/g, '')
}

export function createBrandIndex(icons: BrandIcon[]): BrandIndex {
  return new Map(icons.flatMap((icon) => icon.keys.map((key) => [key, icon])))
}

/** Matches a name such as "GitHub (work)", a host or a URL. */
export function findBrand(index: BrandIndex, text: string): Brand | undefined {
  const host = HOST_PATTERN.exec(text.trim())?.[1]
  const keys = host ? getHostKeys(host) : getNameKeys(text)
  return keys.map((key) => index.get(key)).find(Boolean)
}

/** Only the registered domain counts, so that github.example.com does not get GitHub's icon. */
function getHostKeys(host: string): string[] {
  const labels = host.toLowerCase().split('.')
  const hasTwoLabelSuffix =
    labels.length > 2 && SECOND_LEVEL_LABELS.includes(labels.at(-2) ?? '')
  const domainLabels = labels.slice(hasTwoLabelSuffix ? -3 : -2)
  return [domainLabels.join(''), domainLabels[0] ?? ''].map(toBrandKey)
}

/** The whole name, then its first three, two and one words. */
function getNameKeys(name: string): string[] {
  const words = name.trim().split(/[\s:(]+/)
  const prefixes = [3, 2, 1]
    .map((wordCount) => toBrandKey(words.slice(0, wordCount).join('')))
    .filter((prefix) => prefix.length >= MIN_PREFIX_LENGTH)
  return [toBrandKey(name), ...prefixes]
}
