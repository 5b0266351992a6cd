import { useStore } from 'zustand'
import type { SavedFile } from '../../stand-ins/filesStandIn'
import { FileButton } from '../controls'
import type { PanelSection, SectionProps } from '../panelSection'

function downloadFile({ name, mimeType, bytes }: SavedFile) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(
    new Blob([Uint8Array.from(bytes)], { type: mimeType })
  )
  link.download = name
  link.click()
  URL.revokeObjectURL(link.href)
}

function FilesControls({ device: { files } }: SectionProps) {
  const { savedFiles } = useStore(files.store)
  const { request } = useStore(files.picker.store)

  async function chooseFile(file: File) {
    const bytes = new Uint8Array(await file.arrayBuffer())
    // The panel's File belongs to the parent window, so its buffer is copied into this one.
    files.picker.answer({ name: file.name, bytes: bytes.slice() })
  }

  return (
    <>
      {request && (
        <div className="row">
          <FileButton label="Choose file" isPrimary onFile={chooseFile} />
          <button onClick={() => files.picker.answer('cancelled')}>
            Close file picker
          </button>
        </div>
      )}
      {savedFiles.length === 0 && (
        <p>The file picker, and files that the app saves, appear here.</p>
      )}
      {savedFiles.map((file, index) => (
        <button key={index} onClick={() => downloadFile(file)}>
          Download {file.name}
        </button>
      ))}
    </>
  )
}

export const section: PanelSection = {
  title: 'Files',
  order: 70,
  Content: FilesControls
}
