import type * as FileSystem from '@dr.pogodin/react-native-fs'
import type * as DocumentPicker from '@react-native-documents/picker'
import type * as Base64 from 'react-native-quick-base64'
import type { Files, PickFileResult } from '../services/files'
import { getErrorCode } from './getErrorCode'

export interface FilesDependencies {
  platform: 'ios' | 'android'
  base64: Pick<typeof Base64, 'fromByteArray' | 'toByteArray'>
  fileSystem: Pick<
    typeof FileSystem,
    | 'CachesDirectoryPath'
    | 'mkdir'
    | 'readFile'
    | 'stat'
    | 'unlink'
    | 'writeFile'
  >
  picker: Pick<
    typeof DocumentPicker,
    'keepLocalCopy' | 'pick' | 'saveDocuments'
  >
}

// The picked file's own name comes from another app, so it never becomes part of a path.
const LOCAL_COPY_NAME = 'picked-file'

const isCancellation = (error: unknown) =>
  getErrorCode(error) === 'OPERATION_CANCELED'

const convertUriToPath = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''))

const convertPathToUri = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`

export function createFilesAdapter({
  platform,
  base64,
  fileSystem,
  picker
}: FilesDependencies): Files {
  const exportDirectory = `${fileSystem.CachesDirectoryPath}/export`
  // If the process dies while the save dialog is open, a plaintext export remains. Usually there is no directory, and unlink rejects.
  const startupCleanup = fileSystem.unlink(exportDirectory).catch(() => null)

  async function readBytes(path: string): Promise<Uint8Array> {
    return base64.toByteArray(await fileSystem.readFile(path, 'base64'))
  }

  async function pickAndRead(maxByteLength: number): Promise<PickFileResult> {
    const [document] = await picker.pick({ mode: 'import' })
    const name = document.name ?? ''
    // iOS has already made a temporary copy, which keepLocalCopy moves and this function must delete.
    if (platform === 'android' && (document.size ?? 0) > maxByteLength) {
      return { status: 'tooLarge', name }
    }

    const [copy] = await picker.keepLocalCopy({
      files: [{ uri: document.uri, fileName: LOCAL_COPY_NAME }],
      destination: 'cachesDirectory'
    })
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`)
    }

    const path = convertUriToPath(copy.localUri)
    try {
      const { size } = await fileSystem.stat(path)
      if (size > maxByteLength) return { status: 'tooLarge', name }
      return { status: 'success', name, bytes: await readBytes(path) }
    } finally {
      await fileSystem.unlink(path)
    }
  }

  return {
    async pickFile(maxByteLength) {
      try {
        return await pickAndRead(maxByteLength)
      } catch (error) {
        if (isCancellation(error)) return { status: 'cancelled' }
        throw error
      }
    },

    async saveFile({ name, mimeType, bytes, verify }) {
      await startupCleanup
      // iOS names the saved file after the source file.
      const path = `${exportDirectory}/${name}`
      await fileSystem.mkdir(exportDirectory)
      try {
        await fileSystem.writeFile(path, base64.fromByteArray(bytes), 'base64')
        if (verify) await verify(await readBytes(path))
        const [result] = await picker.saveDocuments({
          sourceUris: [convertPathToUri(path)],
          fileName: name,
          mimeType,
          copy: true
        })
        if (result.error) {
          throw new Error(`saveDocuments failed: ${result.error}`)
        }
        return 'success'
      } catch (error) {
        if (isCancellation(error)) return 'cancelled'
        throw error
      } finally {
        await fileSystem.unlink(exportDirectory)
      }
    }
  }
}
