import { foldText } from '../vault/foldText'
import type { OtpEntry } from '../vault/items'

/** Reduces text to its words, each between two spaces, so that `includes` matches whole words only. */
function joinWords(text: string): string {
  const words = foldText(text).split(/[\s!-/:-@[-`{-~]+/)
  return ` ${words.filter(Boolean).join(' ')} `
}

/** The entries whose service is named in one of `hints`, which are titles or URLs. Those of `username` come first. */
export function suggestOtpEntries(
  entries: readonly OtpEntry[],
  hints: readonly string[],
  username = ''
): OtpEntry[] {
  const hintWords = hints.map(joinWords)
  const matches = entries.filter((entry) => {
    const name = joinWords(entry.issuer || entry.label)
    const compactName = ` ${name.replaceAll(' ', '')} `
    return (
      name.trim() !== '' &&
      hintWords.some(
        (hint) => hint.includes(name) || hint.includes(compactName)
      )
    )
  })
  const hasUsername = (entry: OtpEntry) =>
    foldText(entry.label) === foldText(username.trim())
  return [
    ...matches.filter(hasUsername),
    ...matches.filter((entry) => !hasUsername(entry))
  ]
}
