import { createCsvImporter } from '../parsing/csvImporter'

export const bitwardenCsvImporter = createCsvImporter('bitwarden', {
  requiredColumns: ['name', 'loginusername', 'loginpassword'],
  optionalColumns: [
    'type',
    'folder',
    'collections',
    'favorite',
    'notes',
    'fields',
    'reprompt',
    'archiveddate',
    'loginuri',
    'logintotp'
  ],
  toRecord: (row) => {
    const record = {
      title: row.name,
      notes: row.notes,
      extraFields: [{ name: '', value: row.fields }],
      tags: [row.folder, ...row.collections.split(',')]
    }
    const type = row.type.trim().toLowerCase() || 'login'
    if (type === 'note') return { ...record, note: {} }
    if (type !== 'login') {
      return {
        ...record,
        skip: { reason: 'unsupported_item_type', detail: type }
      }
    }
    return {
      ...record,
      login: {
        username: row.loginusername,
        password: row.loginpassword,
        urls: row.loginuri.split(',')
      },
      totpFields: [row.logintotp]
    }
  }
})
