import {
  toImportError,
  type ImportErrorCode
} from '@sixfold/vault-core/importers/importError'
import type { ImportResult } from '@sixfold/vault-core/importers/readImport'
import type { ImportSource } from '@sixfold/vault-core/importers/sources'
import { useEffect, useState } from 'react'
import type { PickedFile } from '../../stores/pickedFileStore'
import { useServices } from '../../stores/scopes'

interface ImportRequest {
  source?: ImportSource
  password?: string
}

type ImportReading =
  | { status: 'reading'; progress: number }
  | { status: 'failed'; errorCode: ImportErrorCode }
  | { status: 'success'; result: ImportResult }

const INITIAL_READING: ImportReading = { status: 'reading', progress: 0 }

/** Reads `file`, and reads it again after each `changeRequest`. */
export function useImportReader({ bytes }: PickedFile) {
  const { crypto, clock } = useServices()
  const [request, setRequest] = useState<ImportRequest>({})
  const [detectedSource, setDetectedSource] = useState<ImportSource>()
  const [reading, setReading] = useState<ImportReading>(
    bytes ? INITIAL_READING : { status: 'failed', errorCode: 'file_too_large' }
  )

  useEffect(() => {
    if (!bytes) return undefined
    let isCurrent = true
    const updateReading = (nextReading: ImportReading) =>
      isCurrent && setReading(nextReading)
    import('@sixfold/vault-core/importers/readImport')
      .then(({ readImport }) =>
        readImport(bytes, {
          ...request,
          crypto,
          importTime: clock.getTime(),
          onSourceDetected: setDetectedSource,
          onProgress: (progress) =>
            updateReading({ status: 'reading', progress })
        })
      )
      .then(
        (result) => updateReading({ status: 'success', result }),
        (error: unknown) =>
          updateReading({
            status: 'failed',
            errorCode: toImportError(error).code
          })
      )
    return () => {
      isCurrent = false
    }
  }, [bytes, request, crypto, clock])

  return {
    reading,
    source: request.source ?? detectedSource,
    hasPassword: request.password !== undefined,
    changeRequest(patch: ImportRequest) {
      setReading(INITIAL_READING)
      setRequest({ ...request, ...patch })
    }
  }
}
