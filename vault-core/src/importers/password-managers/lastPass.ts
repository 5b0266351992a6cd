import { createCsvImporter } from '../parsing/csvImporter'

const NOTE_URL = 'http://sn'
const EMPTY_URL = 'http://'

export const lastPassImporter = createCsvImporter('lastPass', {
  requiredColumns: ['url', 'username', 'password', 'extra', 'name'],
  optionalColumns: ['totp', 'grouping', 'fav'],
  toRecord: ({ username, password, extra, name, totp, grouping, ...row }) => {
    const url = row.url.trim()
    const record = {
      title: name,
      notes: extra,
      tags: [grouping],
      totpFields: [totp]
    }
    if (url !== NOTE_URL) {
      const urls = url === EMPTY_URL ? [] : [url]
      return { ...record, login: { username, password, urls } }
    }
    const noteType = /^NoteType:(.*)/.exec(extra)?.[1]
    if (noteType === undefined) return { ...record, note: {} }
    return {
      title: name,
      skip: { reason: 'unsupported_item_type', detail: noteType }
    }
  }
})
