import type { Database } from '../platform/database'
import { TaskQueue } from '../platform/TaskQueue'
import {
  createDocumentWrite,
  type DocumentDefinition,
  type DocumentWrite
} from './documents'
import { ItemIndex } from './ItemIndex'
import type { VaultRecord } from './records'
import {
  deleteRecordRows,
  readEnvelopes,
  writeVaultContent
} from './storage/envelopeTables'
import { readRecords } from './storage/recordCache'
import {
  readVaultHeader,
  writeVaultHeader,
  type KeyProtection,
  type VaultHeader
} from './storage/vaultTable'
import type { VaultCipher } from './VaultCipher'
import type { VaultDevice } from './vaultDevice'
import { VaultError } from './vaultError'

/** What one transaction writes. */
export interface VaultChanges {
  records?: VaultRecord[]
  /** Rows that leave this device without a tombstone. */
  removedRecordIds?: string[]
  documents?: DocumentWrite[]
  keyProtection?: KeyProtection
}

export interface VaultEvent {
  /** The records that were written, removed or reloaded. Empty when only documents or unlock methods changed. */
  recordIds: string[]
}

/** An open vault: the key, and the decrypted records and documents. Memory changes only after the disk has. */
export class VaultSession {
  readonly device: VaultDevice
  readonly cipher: VaultCipher
  readonly items = new ItemIndex()
  private header: VaultHeader
  private hasLoadedRecords = false
  private records = new Map<string, VaultRecord>()
  private damagedRecordIds = new Set<string>()
  private documentEnvelopes = new Map<string, Uint8Array>()
  private documents = new Map<string, object>()
  private readonly listeners = new Set<(event: VaultEvent) => void>()
  private readonly lockListeners = new Set<() => void>()
  /** The connection's queue ends at COMMIT. This one also covers the update of memory that follows. */
  private readonly queue = new TaskQueue()

  private constructor(
    device: VaultDevice,
    header: VaultHeader,
    cipher: VaultCipher
  ) {
    this.device = device
    this.header = header
    this.cipher = cipher
  }

  /** Loads only the documents, so that a setting can refuse the unlock before `refresh` decrypts any item. */
  static async open(
    device: VaultDevice,
    header: VaultHeader,
    cipher: VaultCipher
  ): Promise<VaultSession> {
    const session = new VaultSession(device, header, cipher)
    await session.loadDocuments(device.connection)
    return session
  }

  get isLocked(): boolean {
    return this.cipher.isDestroyed
  }

  getHeader(): VaultHeader {
    return this.header
  }

  getRecord(id: string): VaultRecord | undefined {
    return this.records.get(id)
  }

  /** Includes tombstones and unknown item types. Throws when locked, so that no caller mistakes that for an empty vault. */
  listRecords(): VaultRecord[] {
    this.cipher.assertUsable()
    return [...this.records.values()]
  }

  /** Rows that do not decrypt. They stay on disk until a backup or sync supplies the same record. */
  getDamagedRecordCount(): number {
    return this.damagedRecordIds.size
  }

  isRecordDamaged(id: string): boolean {
    return this.damagedRecordIds.has(id)
  }

  /** Returns the same object until the document changes. An absent or damaged document has its default value. */
  getDocument<Value extends object>({
    name,
    defaultValue
  }: DocumentDefinition<Value>): Value {
    if (this.isLocked) return defaultValue
    if (!this.documents.has(name)) {
      const envelope = this.documentEnvelopes.get(name)
      const storedValue =
        envelope && this.cipher.openJson('document', name, envelope)
      this.documents.set(name, { ...defaultValue, ...storedValue })
    }
    return this.documents.get(name) as Value
  }

  updateDocument<Value extends object>(
    definition: DocumentDefinition<Value>,
    getPatch: (current: Value) => Partial<Value>
  ): Promise<void> {
    return this.commit(() => {
      const current = this.getDocument(definition)
      return {
        documents: [
          createDocumentWrite(definition, { ...current, ...getPatch(current) })
        ]
      }
    })
  }

  /**
   * Writes one transaction. `buildChanges` runs under the write lock, after any write by another process has been
   * loaded, so it must read the session's state itself rather than close over an earlier copy.
   */
  commit(buildChanges: () => VaultChanges): Promise<void> {
    return this.queue.enqueue(async () => {
      const { changes, header } =
        await this.device.connection.runWriteTransaction(
          async (transaction) => {
            await this.reloadIfStale(transaction)
            const changes = buildChanges()
            return {
              changes,
              header: await this.writeChanges(transaction, changes)
            }
          }
        )
      if (!this.isLocked && header !== this.header)
        this.applyChanges(changes, header)
    })
  }

  /** Loads the records on the first call, and afterwards whatever another process has written. */
  refresh(): Promise<void> {
    return this.queue.enqueue(() =>
      this.device.connection.runReadTransaction((transaction) =>
        this.reloadIfStale(transaction)
      )
    )
  }

  /** Returns the function that unsubscribes. */
  readonly subscribe = (
    listener: (event: VaultEvent) => void
  ): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Registers the clean-up of anything that lives as long as this session. */
  onLock(listener: () => void): void {
    if (this.isLocked) listener()
    else this.lockListeners.add(listener)
  }

  lock(): void {
    this.cipher.destroy()
    this.records.clear()
    this.documents.clear()
    this.items.reset(this.records)
    this.listeners.clear()
    for (const listener of this.lockListeners) listener()
    this.lockListeners.clear()
  }

  private async reloadIfStale(transaction: Database): Promise<void> {
    const header = await readVaultHeader(transaction, this.header.id)
    this.cipher.assertUsable()
    if (!header)
      throw new VaultError(
        'vault_erased',
        `vault ${this.header.id} no longer exists`
      )

    const isStale = header.revision !== this.header.revision
    if (!isStale && this.hasLoadedRecords) return
    if (isStale) await this.loadDocuments(transaction)
    const previousRecordIds = [...this.records.keys()]
    await this.loadRecords(transaction)
    this.header = header
    if (this.listeners.size > 0)
      this.emitEvent([
        ...new Set([...previousRecordIds, ...this.records.keys()])
      ])
  }

  private async loadDocuments(database: Database): Promise<void> {
    const rows = await readEnvelopes(database, 'document', this.header.id)
    this.documentEnvelopes = new Map(
      rows.map(({ id, envelope }) => [id, envelope])
    )
    this.documents = new Map()
  }

  private async loadRecords(database: Database): Promise<void> {
    const { records, damagedRecordIds } = await readRecords(
      database,
      this.cipher
    )
    this.cipher.assertUsable()
    this.records = records
    this.damagedRecordIds = damagedRecordIds
    this.items.reset(records)
    this.hasLoadedRecords = true
  }

  /** Returns the new header, or the current one when `changes` is empty. */
  private async writeChanges(
    transaction: Database,
    changes: VaultChanges
  ): Promise<VaultHeader> {
    const {
      records = [],
      removedRecordIds = [],
      documents = [],
      keyProtection
    } = changes
    if (
      records.length + removedRecordIds.length + documents.length === 0 &&
      !keyProtection
    )
      return this.header

    const header = {
      ...this.header,
      ...keyProtection,
      revision: this.header.revision + 1
    }
    await writeVaultHeader(transaction, header)
    await writeVaultContent(transaction, this.cipher, changes)
    await deleteRecordRows(transaction, header.id, removedRecordIds)
    return header
  }

  private applyChanges(
    { records = [], removedRecordIds = [], documents = [] }: VaultChanges,
    header: VaultHeader
  ): void {
    this.header = header
    for (const record of records) this.records.set(record.id, record)
    for (const id of removedRecordIds) this.records.delete(id)
    for (const { name, value } of documents) this.documents.set(name, value)
    const recordIds = [
      ...records.map((record) => record.id),
      ...removedRecordIds
    ]
    for (const id of recordIds) this.damagedRecordIds.delete(id)
    this.items.update(records, removedRecordIds)
    this.emitEvent(recordIds)
  }

  private emitEvent(recordIds: string[]): void {
    for (const listener of this.listeners) listener({ recordIds })
  }
}
