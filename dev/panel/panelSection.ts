import type { ComponentType } from 'react'
import type { PreviewSession } from '../preview/previewSession'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'

export interface SectionProps {
  device: SimulatedDevice
  session: PreviewSession
}

/** Each file in `sections/` exports one, named `section`. */
export interface PanelSection {
  title: string
  /** Sections appear in ascending order. */
  order: number
  Content: ComponentType<SectionProps>
}
