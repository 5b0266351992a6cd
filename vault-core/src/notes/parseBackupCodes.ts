export interface ParsedBackupCode {
  value: string
  /** The site listed it as already used. */
  isUsed: boolean
}

export interface ParsedBackupCodes {
  codes: ParsedBackupCode[]
  /** Headings, instructions and anything else that is not a code. */
  otherLines: string[]
}

interface Cell extends ParsedBackupCode {
  /** The number in front of it, in a numbered list. */
  listNumber: number | null
}

const CODE_LENGTH = { min: 6, max: 128 }
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u2060\ufeff]/g
const CELL_SEPARATOR = /\t| {2,}|[|,;]| (?=\d{1,2}[.)] )| (?=[•□☐] )/
const LIST_NUMBER = /^[#(]?(\d{1,2})(?:[.):] ?| - |$)/
const BARE_LIST_NUMBER = /(^|\t| {2})(\d{1,2}) (?=\S{3})/gm
const BARE_LIST_START = /^ *0?1 \S{3}/m
const BULLET = /^(?:[-*•·□☐]|\[ ?\]) ?/
const USED_SUFFIX = / ?[([](?:already )?used[)\]]$/i
const CODE_LABEL = /^[^:]*(?:code|key)s?(?: #?\d+| is)?: ?(?=\S)/i
const QUOTES = /^["'`]|["'`]$/g
const TOKEN = /^[a-z\d]+(?:[-_–][a-z\d]+)*$/i
const DATE = /^(?:20\d\d-[01]\d-[0-3]\d|[0-3]\d-[0-3]\d-20\d\d)$/
const CAPITALISED_WORD = /^[A-Z][a-z]+(?:[- ]|$)/

/**
 * Finds the codes in a block that a site shows or saves. A line that equals one of `knownValues` is a code whatever
 * it looks like, so that editing a list never drops a saved code.
 */
export function parseBackupCodes(
  text: string,
  knownValues: readonly string[] = []
): ParsedBackupCodes {
  const knownValueSet = new Set(knownValues)
  const lines = punctuateListNumbers(text.replace(INVISIBLE_CHARACTERS, ''))
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line) => ({
      line,
      cells: knownValueSet.has(line)
        ? [{ value: line, isUsed: false, listNumber: null }]
        : splitLine(line)
    }))
  const allCells = lines.flatMap(({ cells }) => cells)
  const matchesCode = createCodeMatcher(allCells.map((cell) => cell.value))
  const isCode = ({ value }: Cell) =>
    knownValueSet.has(value) || matchesCode(value)

  const otherLines = lines.flatMap(({ line, cells }) => {
    if (!cells.some(isCode)) return /[^\s\-=_*|:`]/.test(line) ? [line] : []
    return cells.filter((cell) => !isCode(cell)).map((cell) => cell.value)
  })
  const codesByValue = new Map<string, ParsedBackupCode>()
  for (const { value, isUsed } of sortByListNumber(allCells.filter(isCode)))
    if (isUsed || !codesByValue.has(value))
      codesByValue.set(value, { value, isUsed })
  return { codes: [...codesByValue.values()], otherLines }
}

/** "12 345 678" is a code, so a number without punctuation counts only in a list that starts at 1. */
function punctuateListNumbers(text: string): string {
  return BARE_LIST_START.test(text)
    ? text.replace(BARE_LIST_NUMBER, '$1$2. ')
    : text
}

function splitLine(line: string): Cell[] {
  const cells: Cell[] = []
  let listNumber: number | null = null
  const parts = line.replace(/[\u00a0\u2009\u202f]/g, ' ').split(CELL_SEPARATOR)
  for (const part of parts) {
    const content = part.trim().replace(BULLET, '').replace(CODE_LABEL, '')
    const numberMatch = LIST_NUMBER.exec(content)
    if (numberMatch) listNumber = Number(numberMatch[1])
    const isUsed = USED_SUFFIX.test(content)
    const text = content
      .replace(LIST_NUMBER, '')
      .replace(USED_SUFFIX, '')
      .replace(QUOTES, '')

    // A number or a "(used)" in a column of its own belongs to the neighbouring code.
    const previousCell = cells.at(-1)
    if (text === '' && isUsed && previousCell) previousCell.isUsed = true
    if (text === '') continue
    for (const value of splitAtSpaces(text))
      cells.push({ value, isUsed, listNumber })
    listNumber = null
  }
  return cells
}

/** A space separates codes when each part is long enough to be one, and otherwise groups one code's characters. */
function splitAtSpaces(text: string): string[] {
  const tokens = text.split(' ')
  const isListOfCodes =
    /[\d-]/.test(text) &&
    tokens.every(
      (token) =>
        token.length >= CODE_LENGTH.min && token.length === tokens[0]!.length
    )
  return isListOfCodes ? tokens : [text]
}

/** What could also be a word needs a regular grouping, or another code of the same shape. */
function createCodeMatcher(values: string[]): (value: string) => boolean {
  const countsByShape = new Map<string, number>()
  for (const value of values.filter(hasCodeSyntax)) {
    if (CAPITALISED_WORD.test(value)) continue
    const shape = getShape(value)
    countsByShape.set(shape, (countsByShape.get(shape) ?? 0) + 1)
  }

  return (value) => {
    if (!hasCodeSyntax(value)) return false
    const shapeCount = countsByShape.get(getShape(value)) ?? 0
    if (CAPITALISED_WORD.test(value))
      return /[\d-]/.test(value) && shapeCount > 0
    if (/\d/.test(value) || values.length === 1) return true
    const groups = value.split('-')
    return shapeCount > 1 || (groups.length > 1 && haveEqualLengths(groups))
  }
}

function hasCodeSyntax(value: string): boolean {
  const { min, max } = CODE_LENGTH
  if (value.length < min || value.length > max || DATE.test(value)) return false
  const tokens = value.split(' ')
  // A long key may end in a shorter group.
  const fullGroups = tokens.length > 3 ? tokens.slice(0, -1) : tokens
  return (
    tokens.every((token) => TOKEN.test(token)) &&
    (haveEqualLengths(fullGroups) || /^[\d ]+$/.test(value))
  )
}

function haveEqualLengths(parts: string[]): boolean {
  return parts.every((part) => part.length === parts[0]!.length)
}

/** The length, the separators and which letter cases occur. */
function getShape(value: string): string {
  const layout = value.replace(/[a-z\d]/gi, 'x')
  return [layout, /[a-z]/.test(value), /[A-Z]/.test(value)].join()
}

/** Numbered columns read 1, 6, 2, 7 line by line. */
function sortByListNumber(cells: Cell[]): Cell[] {
  const listNumbers = new Set(cells.map((cell) => cell.listNumber))
  if (listNumbers.has(null) || listNumbers.size < cells.length) return cells
  return [...cells].sort(
    (first, second) => first.listNumber! - second.listNumber!
  )
}
