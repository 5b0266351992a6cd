import { z } from 'zod'
import type { Importer } from '../importer'
import {
  createRowReaders,
  flagField,
  groupNamesField,
  hasKeys,
  rowsField,
  textField,
  timeField
} from '../parsing/fields'

/** "Other Accounts" and "Favorites", which every export has. */
const BUILT_IN_FOLDER_IDS = ['0', '1']

const documentSchema = z.object({
  accounts: rowsField,
  folders: groupNamesField
})

const accountSchema = z.object({
  issuerName: textField,
  userName: textField,
  secret: textField,
  algorithm: textField,
  digits: textField,
  timeStep: textField,
  isFavorite: flagField,
  creationTimestamp: timeField,
  folderData: z.object({ folderId: textField }).nullish()
})

export const lastPassAuthenticatorImporter: Importer = {
  source: 'lastPassAuthenticator',
  matchesFile: ({ json }) =>
    hasKeys(json, 'accounts', 'deviceName') ||
    hasKeys(json, 'accounts', 'folders'),
  readRows({ json }) {
    const { accounts, folders } = documentSchema.parse(json)
    for (const id of BUILT_IN_FOLDER_IDS) folders.delete(id)
    return createRowReaders(accounts, accountSchema, (account) => ({
      otpAccounts: [
        {
          ...account,
          issuer: account.issuerName,
          label: account.userName,
          period: account.timeStep
        }
      ],
      pinned: account.isFavorite,
      createdAt: account.creationTimestamp,
      tags: [folders.get(account.folderData?.folderId ?? '')]
    }))
  }
}
