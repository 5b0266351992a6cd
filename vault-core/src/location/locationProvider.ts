/** Degrees, in WGS 84. */
export interface Coordinates {
  latitude: number
  longitude: number
}

export interface Position extends Coordinates {
  /** The radius of uncertainty, in metres. */
  accuracyM: number
  /** The system reports that software supplied the position. */
  isMocked: boolean
}

export type PositionResult =
  | { status: 'success'; position: Position }
  | { status: 'denied' | 'noFix' }

export interface PositionRequest {
  timeoutMs: number
  /** The provider may stop at the first position that is this accurate. It can still return a worse one. */
  desiredAccuracyM: number
}

export interface LocationProvider {
  /** Asks for permission where the system allows it. It never returns a cached position. */
  getPosition(request: PositionRequest): Promise<PositionResult>
}
