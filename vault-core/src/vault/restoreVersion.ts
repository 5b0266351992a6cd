import { editItems, getStoredRecord } from './itemOperations'
import { editOtpEntry } from './otpOperations'
import { getVersionContent, listLiveVersions } from './records'
import { VaultError } from './vaultError'
import type { VaultSession } from './VaultSession'

/** Saves an earlier version's content as a new edit. Returns the item's id afterwards, as `editOtpEntry` does. */
export async function restoreVersion(
  session: VaultSession,
  id: string,
  versionId: string
): Promise<string> {
  const version = listLiveVersions(getStoredRecord(session, id)).find(
    (candidate) => candidate.versionId === versionId
  )
  if (!version)
    throw new VaultError(
      'item_not_found',
      `record ${id} has no version ${versionId}`
    )

  // The travel choice is about the item, so an old version does not undo it.
  const { travelSafe, ...content } = getVersionContent(version)
  if (content.type === 'otp') return editOtpEntry(session, id, content)
  await editItems(session, [id], { ...content, trashedAt: null })
  return id
}
