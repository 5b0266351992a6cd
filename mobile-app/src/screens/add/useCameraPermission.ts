import { useEffect, useEffectEvent, useState } from 'react'
import { useServices } from '../../stores/scopes'
import type { CameraProblem } from './addFlow'
import { runSystemPicker } from '../../stores/systemPicker'

export function useCameraPermission(
  onProblem: (problem: CameraProblem) => void
): boolean {
  const { qrScanner } = useServices()
  const [hasPermission, setHasPermission] = useState(false)
  const reportProblem = useEffectEvent(onProblem)

  useEffect(() => {
    let isMounted = true
    runSystemPicker(() => qrScanner.requestCameraPermission()).then(
      (isGranted) => {
        if (isGranted) setHasPermission(true)
        else if (isMounted) reportProblem('denied')
      },
      () => isMounted && reportProblem('unavailable')
    )
    return () => {
      isMounted = false
    }
  }, [qrScanner])

  return hasPermission
}
