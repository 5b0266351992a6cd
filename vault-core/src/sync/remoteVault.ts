import { REQUEST_TIMEOUT_MS } from './requestTimeout'
import {
  decryptSyncBlob,
  encryptSyncBlob,
  MAX_BLOB_BYTE_COUNT,
  type SyncPayload
} from './syncBlob'
import { isSyncError, SyncError } from './syncError'
import { deriveSyncSecrets, type SyncKey } from './syncKey'
import { callServer, type SyncServer } from './syncServer'

const TIMEOUT_PER_MEBIBYTE_MS = 5000
const MEBIBYTE = 1024 * 1024

export interface VaultCredentials {
  email: string
  syncKey: SyncKey
  /** Without the JWT, the vault can be downloaded but not replaced. */
  token: string | null
}

/** The server's response. `blob` is null before the first upload, and when `ifNoneMatch` is current. */
export interface DownloadedBlob {
  etag: string | null
  blob: string | null
}

export interface RemoteVault {
  /** Null before the first upload. */
  etag: string | null
  blobByteCount: number
  payload: SyncPayload
}

export function computeTransferTimeout(blobByteCount: number): number {
  return (
    REQUEST_TIMEOUT_MS +
    Math.floor(blobByteCount / MEBIBYTE) * TIMEOUT_PER_MEBIBYTE_MS
  )
}

export async function downloadBlob(
  server: SyncServer,
  { email, syncKey, token }: VaultCredentials,
  options: { ifNoneMatch?: string; expectedByteCount?: number } = {}
): Promise<DownloadedBlob> {
  const { ifNoneMatch, expectedByteCount = MAX_BLOB_BYTE_COUNT } = options
  const { syncToken } = deriveSyncSecrets(server.crypto, syncKey)
  try {
    return await callServer(
      server,
      (client, signal) =>
        client.sync.get(
          { body: { ifNoneMatch, email: token === null ? email : undefined } },
          { context: { token: token ?? undefined, syncToken }, signal }
        ),
      computeTransferTimeout(expectedByteCount)
    )
  } catch (error) {
    if (token === null && isSyncError(error, 'wrong_key'))
      throw new SyncError('wrong_key_or_account', error.message)
    throw error
  }
}

export function createEmptyRemoteVault(etag: string | null): RemoteVault {
  return { etag, blobByteCount: 0, payload: { revision: 0, records: [] } }
}

/** Throws SyncError `newer_format` or `damaged_blob`. */
export function openRemoteVault(
  server: SyncServer,
  syncKey: SyncKey,
  { etag, blob }: DownloadedBlob
): RemoteVault {
  if (etag === null) return createEmptyRemoteVault(null)
  const bytes = decodeBlob(server, blob ?? '')
  const { encryptionKey } = deriveSyncSecrets(server.crypto, syncKey)
  return {
    etag,
    blobByteCount: bytes.length,
    payload: decryptSyncBlob(server.crypto, encryptionKey, bytes)
  }
}

export async function downloadRemoteVault(
  server: SyncServer,
  credentials: VaultCredentials
): Promise<RemoteVault> {
  const downloaded = await downloadBlob(server, credentials)
  return openRemoteVault(server, credentials.syncKey, downloaded)
}

/** With `newSyncKey`, the server swaps the blob and the sync token together. */
export async function uploadRemoteVault(
  server: SyncServer,
  { syncKey, token }: VaultCredentials,
  upload: {
    ifMatch: string | null
    payload: SyncPayload
    newSyncKey: SyncKey | null
  }
): Promise<RemoteVault & { etag: string }> {
  if (token === null)
    throw new SyncError('sign_in_required', 'token is required to upload')
  const { ifMatch, payload, newSyncKey } = upload
  const secrets = deriveSyncSecrets(server.crypto, syncKey)
  const newSecrets =
    newSyncKey === null ? null : deriveSyncSecrets(server.crypto, newSyncKey)
  const { encryptionKey } = newSecrets ?? secrets
  const bytes = encryptSyncBlob(server.crypto, encryptionKey, payload)
  const body = {
    ifMatch,
    blob: server.base64.encode(bytes),
    newSyncToken: newSecrets?.syncToken
  }

  const { etag } = await callServer(
    server,
    (client, signal) =>
      client.sync.put(
        { body },
        { context: { token, syncToken: secrets.syncToken }, signal }
      ),
    computeTransferTimeout(bytes.length)
  )
  return { etag, blobByteCount: bytes.length, payload }
}

function decodeBlob(server: SyncServer, text: string): Uint8Array {
  try {
    return server.base64.decode(text)
  } catch {
    throw new SyncError('damaged_blob', 'blob is not Base64')
  }
}
