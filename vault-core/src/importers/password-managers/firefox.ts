import { createCsvImporter } from '../parsing/csvImporter'
import { parseTime } from '../parsing/fields'

/** This row holds the keys of Firefox Sync, not a login. */
const SYNC_KEYS_URL = 'chrome://FirefoxAccounts'

export const firefoxImporter = createCsvImporter('firefox', {
  requiredColumns: ['url', 'username', 'password'],
  optionalColumns: [
    'formactionorigin',
    'guid',
    'timecreated',
    'timelastused',
    'timepasswordchanged'
  ],
  toRecord: ({ url, username, password, timecreated, timepasswordchanged }) => {
    if (url.trim() === SYNC_KEYS_URL) {
      return {
        title: 'Firefox Sync',
        skip: { reason: 'unsupported_item_type' }
      }
    }
    return {
      login: {
        username,
        password,
        urls: [url],
        passwordChangedAt: parseTime(timepasswordchanged)
      },
      createdAt: parseTime(timecreated)
    }
  }
})
