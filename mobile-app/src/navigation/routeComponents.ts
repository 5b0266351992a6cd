import type { ComponentType } from 'react'

/** The screen of each route in `Params`. A screen takes no props: it reads its parameters with `useRouteParams`. */
export type RouteComponents<Params> = Record<keyof Params, ComponentType>
