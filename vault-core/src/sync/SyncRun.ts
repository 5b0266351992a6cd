import { buildLocationLockWrite } from '../location/locationLock'
import { buildTravelChanges, isHiddenRecord } from '../travel/travelChanges'
import { isTravelModeOn } from '../travel/travelState'
import { createDocumentWrite } from '../vault/documents'
import type { VaultRecord } from '../vault/records'
import type { VaultSession } from '../vault/VaultSession'
import { mergeDownload, mergeUpload } from './mergeVaults'
import {
  createEmptyRemoteVault,
  downloadBlob,
  openRemoteVault,
  uploadRemoteVault,
  type DownloadedBlob,
  type RemoteVault,
  type VaultCredentials
} from './remoteVault'
import { isSyncError, SyncError } from './syncError'
import type { SyncServer } from './syncServer'
import {
  computeFingerprint,
  hasUnsyncedChanges,
  isSyncEnabled,
  SYNC_STATE,
  type EnabledSyncState,
  type SyncState
} from './syncState'

export interface SyncOptions {
  /** Downloads the blob even if neither side has changed, so that the result has `records`. */
  forcesDownload?: boolean
  /** Replaces a blob that does not decrypt with the local records. Only on the user's confirmation. */
  overwritesDamagedBlob?: boolean
  /** Allows the time of a first download, in case another device has made the blob much larger. */
  extendsTimeout?: boolean
  /** Travel mode ends in the transaction that stores the download, and begins in the one that follows the upload. */
  travelTransition?: 'enter' | 'leave'
  /** Switches the location lock off in the transaction that begins travel mode. */
  endsLocationLock?: boolean
}

/** What the server held when the run ended. */
export interface ConfirmedCopy {
  etag: string | null
  /** Null when neither side had changed, so nothing was downloaded. */
  records: readonly VaultRecord[] | null
}

/** One pass of download, merge and upload. Each step can fail, or be the last, without losing anything. */
export class SyncRun {
  private readonly session: VaultSession
  private readonly server: SyncServer
  private readonly token: string | null
  private readonly options: SyncOptions
  /** The state that the run works from. */
  private setup: EnabledSyncState

  /** Throws SyncError `setup_changed` when sync is off. */
  constructor(
    session: VaultSession,
    server: SyncServer,
    token: string | null,
    options: SyncOptions = {}
  ) {
    const state = session.getDocument(SYNC_STATE)
    if (!isSyncEnabled(state))
      throw new SyncError('setup_changed', 'sync is off')
    this.session = session
    this.server = server
    this.token = token
    this.options = options
    this.setup = state
  }

  /** Rejects with SyncError `etag_mismatch` when another device uploaded first. */
  async execute(): Promise<ConfirmedCopy> {
    const { checkpoint, pendingSyncKey } = this.setup
    const needsBlob =
      this.options.forcesDownload ||
      this.options.travelTransition !== undefined ||
      pendingSyncKey !== null ||
      hasUnsyncedChanges(this.session)
    const ifNoneMatch = needsBlob ? undefined : checkpoint?.etag

    const downloaded = await this.download(ifNoneMatch)
    if (checkpoint && downloaded.etag === ifNoneMatch) {
      const syncedAt = this.session.device.clock.getTime()
      await this.updateState({ checkpoint: { ...checkpoint, syncedAt } })
      return { etag: checkpoint.etag, records: null }
    }

    const remote = this.openDownload(downloaded)
    await this.storeRemoteRecords(remote)
    return this.uploadLocalRecords(remote)
  }

  private async download(ifNoneMatch?: string): Promise<DownloadedBlob> {
    const { checkpoint, pendingSyncKey } = this.setup
    const expectedByteCount = this.options.extendsTimeout
      ? undefined
      : checkpoint?.blobByteCount
    const options = { ifNoneMatch, expectedByteCount }
    try {
      return await downloadBlob(this.server, this.getCredentials(), options)
    } catch (error) {
      const isRefused = isSyncError(error, 'wrong_key', 'wrong_key_or_account')
      if (!isRefused || pendingSyncKey === null) throw error
    }
    // The put that replaced the key may have succeeded, with its response lost.
    const credentials = { ...this.getCredentials(), syncKey: pendingSyncKey }
    const downloaded = await downloadBlob(this.server, credentials, options)
    await this.updateState({ syncKey: pendingSyncKey, pendingSyncKey: null })
    this.setup = {
      ...this.setup,
      syncKey: pendingSyncKey,
      pendingSyncKey: null
    }
    return downloaded
  }

  private openDownload(downloaded: DownloadedBlob): RemoteVault {
    try {
      return openRemoteVault(this.server, this.setup.syncKey, downloaded)
    } catch (error) {
      // In travel mode this device has only part of the vault.
      const canOverwrite =
        this.options.overwritesDamagedBlob && !isTravelModeOn(this.session)
      if (!canOverwrite || !isSyncError(error, 'damaged_blob')) throw error
      return createEmptyRemoteVault(downloaded.etag)
    }
  }

  /** The only step that writes records. It merges into them as they are now, so an edit during the download is kept. */
  private storeRemoteRecords({ payload }: RemoteVault): Promise<void> {
    return this.session.commit(() => {
      const state = this.getCurrentState()
      const { changedRecords, conflictRecordIds } = mergeDownload(
        this.session,
        payload.records
      )
      const isRolledBack = payload.revision < (state.checkpoint?.revision ?? 0)
      const isTravelling =
        isTravelModeOn(this.session) &&
        this.options.travelTransition !== 'leave'
      const travel = buildTravelChanges(
        this.session,
        payload.records,
        isTravelling
      )
      const records = isTravelling
        ? changedRecords.filter((record) => !isHiddenRecord(record))
        : changedRecords
      if (records.length === 0 && !isRolledBack) return travel

      const stateWrite = createDocumentWrite(SYNC_STATE, {
        ...state,
        conflictRecordIds: [
          ...new Set([...state.conflictRecordIds, ...conflictRecordIds])
        ],
        wasRolledBack: state.wasRolledBack || isRolledBack
      })
      return {
        ...travel,
        records,
        documents: [...travel.documents, stateWrite]
      }
    })
  }

  private async uploadLocalRecords(
    remote: RemoteVault
  ): Promise<ConfirmedCopy> {
    const { checkpoint, pendingSyncKey } = this.getCurrentState()
    const localRecords = this.session.listRecords()
    const mergedRecords = mergeUpload(remote.payload.records, localRecords)

    let confirmed = remote
    // The first upload registers the sync token, even for an empty vault.
    if (mergedRecords || pendingSyncKey || remote.blobByteCount === 0) {
      const { payload } = remote
      confirmed = await uploadRemoteVault(this.server, this.getCredentials(), {
        ifMatch: remote.etag,
        newSyncKey: pendingSyncKey,
        payload: {
          ...payload,
          revision: Math.max(payload.revision, checkpoint?.revision ?? 0) + 1,
          records: mergedRecords ?? payload.records
        }
      })
    }

    await this.storeCheckpoint(confirmed, localRecords)
    return { etag: confirmed.etag, records: confirmed.payload.records }
  }

  /** `uploadedRecords` are the local records that `confirmed` contains. In travel mode, the hidden ones now leave. */
  private storeCheckpoint(
    { etag, blobByteCount, payload }: RemoteVault,
    uploadedRecords: VaultRecord[]
  ): Promise<void> {
    const { clock, crypto } = this.session.device
    return this.session.commit(() => {
      const state = this.getCurrentState()
      const isTravelling =
        isTravelModeOn(this.session) ||
        this.options.travelTransition === 'enter'
      const travel = buildTravelChanges(
        this.session,
        payload.records,
        isTravelling
      )
      const removedIds = new Set(travel.removedRecordIds)
      const stateWrite = createDocumentWrite(SYNC_STATE, {
        ...state,
        syncKey: state.pendingSyncKey ?? state.syncKey,
        pendingSyncKey: null,
        checkpoint: {
          etag: etag!,
          blobByteCount,
          revision: payload.revision,
          fingerprint: computeFingerprint(
            crypto,
            uploadedRecords.filter(({ id }) => !removedIds.has(id))
          ),
          syncedAt: clock.getTime()
        }
      })
      const documents = [...travel.documents, stateWrite]
      if (this.options.endsLocationLock)
        documents.push(buildLocationLockWrite(this.session, false))
      return { ...travel, documents }
    })
  }

  private getCredentials(): VaultCredentials {
    const { email, syncKey } = this.setup
    return { email, syncKey, token: this.token }
  }

  private updateState(patch: Partial<SyncState>): Promise<void> {
    return this.session.updateDocument(SYNC_STATE, () => ({
      ...this.getCurrentState(),
      ...patch
    }))
  }

  /** Throws when the account or a key is no longer the one that the run started with. */
  private getCurrentState(): EnabledSyncState {
    this.session.cipher.assertUsable()
    const state = this.session.getDocument(SYNC_STATE)
    if (
      !isSyncEnabled(state) ||
      state.email !== this.setup.email ||
      state.syncKey !== this.setup.syncKey ||
      state.pendingSyncKey !== this.setup.pendingSyncKey
    )
      throw new SyncError('setup_changed', 'sync state changed during the run')
    return state
  }
}
