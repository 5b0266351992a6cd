import { createCsvImporter } from '../parsing/csvImporter'

export const applePasswordsImporter = createCsvImporter('applePasswords', {
  requiredColumns: ['title', 'url', 'username', 'password'],
  optionalColumns: ['notes', 'otpauth'],
  toRecord: ({ title, url, username, password, notes, otpauth }) => ({
    title,
    login: { username, password, urls: [url] },
    notes,
    totpFields: [otpauth]
  })
})
