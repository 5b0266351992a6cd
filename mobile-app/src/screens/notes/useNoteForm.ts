import { zodResolver } from '@hookform/resolvers/zod'
import { useRoute } from '@react-navigation/native'
import {
  createNoteFormSchema,
  type NoteFormValues
} from '@sixfold/vault-core/notes/noteForm'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useDraftSource, useRestoredDraft } from '../../stores/draftStore'

export interface NoteEdit {
  /** What the form was filled with. */
  baseValues: NoteFormValues
  values: NoteFormValues
}

/** The form behind adding and editing, kept across a lock. */
export function useNoteForm(
  initialValues: NoteFormValues,
  knownValues: readonly string[]
) {
  const draftKey = useRoute().key
  const draft = useRestoredDraft<NoteEdit>(draftKey)
  const [baseValues] = useState(draft?.baseValues ?? initialValues)
  const form = useForm<NoteFormValues>({
    resolver: zodResolver(createNoteFormSchema(knownValues)),
    defaultValues: draft?.values ?? baseValues
  })
  const hasChanges = form.formState.isDirty || draft !== undefined

  useDraftSource(draftKey, (): NoteEdit | null =>
    hasChanges ? { baseValues, values: form.getValues() } : null
  )

  return { form, baseValues, hasChanges }
}
