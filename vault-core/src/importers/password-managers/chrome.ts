import { createCsvImporter } from '../parsing/csvImporter'

export const chromeImporter = createCsvImporter('chrome', {
  requiredColumns: ['name', 'url', 'username', 'password'],
  optionalColumns: ['note'],
  toRecord: ({ name, url, username, password, note }) => ({
    title: name,
    login: { username, password, urls: [url] },
    notes: note
  })
})
