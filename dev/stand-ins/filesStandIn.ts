import { createStore } from 'zustand/vanilla'
import type { Files } from '../../mobile-app/src/services/files'
import { createSystemDialog } from './systemDialog'

export interface DeviceFile {
  name: string
  bytes: Uint8Array
}

export interface SavedFile extends DeviceFile {
  mimeType: string
}

interface FilesState {
  savedFiles: SavedFile[]
  saveOutcome: 'success' | 'cancelled' | 'diskFull'
}

export function createFilesStandIn() {
  const store = createStore<FilesState>(() => ({
    savedFiles: [],
    saveOutcome: 'success'
  }))
  const picker = createSystemDialog<'file', DeviceFile | 'cancelled'>()

  const service: Files = {
    async pickFile(maxByteLength) {
      const file = await picker.open('file')
      if (file === 'cancelled') return { status: 'cancelled' }
      return file.bytes.length > maxByteLength
        ? { status: 'tooLarge', name: file.name }
        : { status: 'success', name: file.name, bytes: file.bytes }
    },
    async saveFile({ name, mimeType, bytes, verify }) {
      const { saveOutcome } = store.getState()
      if (saveOutcome === 'diskFull') {
        throw new Error('ENOSPC: no space left on device')
      }
      const file = { name, mimeType, bytes: Uint8Array.from(bytes) }
      await verify?.(file.bytes)
      if (saveOutcome === 'success') {
        store.setState(({ savedFiles }) => ({
          savedFiles: [...savedFiles, file]
        }))
      }
      return saveOutcome
    }
  }

  return {
    service,
    store,
    picker,
    setSaveOutcome: (saveOutcome: FilesState['saveOutcome']) =>
      store.setState({ saveOutcome }),
    getSavedFiles: () => store.getState().savedFiles
  }
}
