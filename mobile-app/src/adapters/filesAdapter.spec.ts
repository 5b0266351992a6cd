import { rmSync } from 'node:fs'
import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { createFilesAdapter } from './filesAdapter'

const bytes = Uint8Array.of(0, 255, 128)
const cancellation = { code: 'OPERATION_CANCELED' }
let cachesDirectory: string

beforeEach(async () => {
  cachesDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'sixfold caches '))
})

afterEach(() => fs.rm(cachesDirectory, { recursive: true }))

function setUpAdapter({ reportedSize = null as number | null } = {}) {
  const picker = {
    pick: jest
      .fn()
      .mockResolvedValue([
        { uri: 'content://1', name: 'codes.json', size: reportedSize }
      ]),
    keepLocalCopy: jest.fn().mockImplementation(async () => {
      const copyPath = path.join(cachesDirectory, 'copy')
      await fs.writeFile(copyPath, bytes)
      return [{ status: 'success', localUri: pathToFileURL(copyPath).href }]
    }),
    saveDocuments: jest.fn().mockResolvedValue([{ error: null }])
  }
  const files = createFilesAdapter({
    platform: 'android',
    picker,
    base64: {
      fromByteArray: (data) => Buffer.from(data).toString('base64'),
      toByteArray: (text) => Uint8Array.from(Buffer.from(text, 'base64'))
    },
    fileSystem: {
      CachesDirectoryPath: cachesDirectory,
      mkdir: (directory) => fs.mkdir(directory),
      readFile: (file) => fs.readFile(file, 'base64'),
      writeFile: (file, text) => fs.writeFile(file, text, 'base64'),
      stat: jest.fn().mockImplementation(fs.stat),
      unlink: async (file) => rmSync(file, { recursive: true })
    }
  })
  return { files, picker }
}

it('deletes the export that a terminated process left', async () => {
  const exportDirectory = path.join(cachesDirectory, 'export')
  await fs.mkdir(exportDirectory)
  await fs.writeFile(path.join(exportDirectory, 'vault.json'), bytes)

  setUpAdapter()

  expect(await fs.readdir(cachesDirectory)).toEqual([])
})

describe('pickFile', () => {
  it('returns the name and the bytes', async () => {
    expect(await setUpAdapter().files.pickFile(3)).toEqual({
      status: 'success',
      name: 'codes.json',
      bytes
    })
  })

  it.each([2, 3])('deletes its copy with a limit of %i', async (limit) => {
    await setUpAdapter().files.pickFile(limit)

    expect(await fs.readdir(cachesDirectory)).toEqual([])
  })

  it('refuses an oversized file whose provider reports no size', async () => {
    expect(await setUpAdapter().files.pickFile(2)).toEqual({
      status: 'tooLarge',
      name: 'codes.json'
    })
  })

  it('does not copy a file whose reported size is over the limit', async () => {
    const { files, picker } = setUpAdapter({ reportedSize: 3 })

    await files.pickFile(2)

    expect(picker.keepLocalCopy).not.toHaveBeenCalled()
  })

  it('reports a cancelled picker', async () => {
    const { files, picker } = setUpAdapter()
    picker.pick.mockRejectedValue(cancellation)

    expect(await files.pickFile(3)).toEqual({ status: 'cancelled' })
  })
})

describe('saveFile', () => {
  const request = { name: 'backup #1.bin', mimeType: 'text/plain', bytes }

  it('offers a URI that resolves to the written bytes', async () => {
    const { files, picker } = setUpAdapter()
    let offeredBytes: Uint8Array | undefined
    picker.saveDocuments.mockImplementation(async ({ sourceUris }) => {
      offeredBytes = Uint8Array.from(
        await fs.readFile(fileURLToPath(sourceUris[0]))
      )
      return [{ error: null }]
    })

    await files.saveFile(request)

    expect(offeredBytes).toEqual(bytes)
  })

  it('offers nothing when verification fails', async () => {
    const { files, picker } = setUpAdapter()
    const verify = () => Promise.reject(new Error('mismatch'))

    await expect(files.saveFile({ ...request, verify })).rejects.toThrow(
      'mismatch'
    )
    expect(picker.saveDocuments).not.toHaveBeenCalled()
  })

  it('rejects when the destination cannot be written', async () => {
    const { files, picker } = setUpAdapter()
    picker.saveDocuments.mockResolvedValue([{ error: 'no space' }])

    await expect(files.saveFile(request)).rejects.toThrow('no space')
  })

  it('deletes its copy after a cancellation', async () => {
    const { files, picker } = setUpAdapter()
    picker.saveDocuments.mockRejectedValue(cancellation)

    expect(await files.saveFile(request)).toBe('cancelled')
    expect(await fs.readdir(cachesDirectory)).toEqual([])
  })
})
