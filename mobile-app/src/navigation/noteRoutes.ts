import type { RouteComponents } from './routeComponents'

export type NoteRouteParams = {}

export const noteRoutes: RouteComponents<NoteRouteParams> = {}
