import { createCsvImporter } from '../parsing/csvImporter'
import { parseTime } from '../parsing/fields'

export const keePassXcImporter = createCsvImporter('keePassXc', {
  requiredColumns: ['group', 'title', 'username', 'password', 'url'],
  optionalColumns: ['notes', 'totp', 'icon', 'lastmodified', 'created'],
  toRecord: ({
    group,
    title,
    username,
    password,
    url,
    notes,
    totp,
    created
  }) => {
    const [, ...groupPath] = group.trim().split('/')
    if (groupPath[0] === 'Recycle Bin')
      return { title, skip: { reason: 'trashed' } }
    return {
      title,
      login: { username, password, urls: [url] },
      notes,
      totpFields: [totp],
      tags: [groupPath.join('/')],
      createdAt: parseTime(created)
    }
  }
})
