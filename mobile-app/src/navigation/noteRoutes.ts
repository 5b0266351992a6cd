import type { NoteContent } from '@sixfold/vault-core/vault/items'
import { AddNoteScreen } from '../screens/notes/AddNoteScreen'
import { EditNoteScreen } from '../screens/notes/EditNoteScreen'
import { NoteDetailScreen } from '../screens/notes/NoteDetailScreen'
import type { RouteComponents } from './routeComponents'

export type NoteRouteParams = {
  NoteDetail: { id: string }
  AddNote: { kind: NoteContent['kind']; otpEntryId?: string }
  EditNote: { id: string }
}

export const noteRoutes: RouteComponents<NoteRouteParams> = {
  NoteDetail: NoteDetailScreen,
  AddNote: AddNoteScreen,
  EditNote: EditNoteScreen
}
