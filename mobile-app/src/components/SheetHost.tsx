import { createContext, use, useCallback, useId } from 'react'
import { useLayoutEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type SetLayer = (id: string, content: ReactNode) => void

const SetLayerContext = createContext<SetLayer | null>(null)

/**
 * Draws open sheets over `children`. React Native's Modal is not used: on Android it is a separate window,
 * outside the screenshot block.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState(new Map<string, ReactNode>())
  const setLayer = useCallback<SetLayer>((id, content) => {
    setLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers)
      if (content === null) nextLayers.delete(id)
      else nextLayers.set(id, content)
      return nextLayers
    })
  }, [])

  return (
    <SetLayerContext value={setLayer}>
      <View style={styles.fill}>
        <View
          aria-hidden={layers.size > 0}
          collapsable={false}
          style={styles.fill}
        >
          {children}
        </View>
        {[...layers].map(([id, content], index) => (
          <View
            key={id}
            aria-hidden={index < layers.size - 1}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        ))}
      </View>
    </SetLayerContext>
  )
}

/** Renders `children` in the SheetHost. They see the contexts above the host, not those of the caller. */
export function SheetPortal({ children }: { children: ReactNode }) {
  const id = useId()
  const setLayer = use(SetLayerContext)
  if (!setLayer) throw new Error('Sheet must be rendered inside SheetHost')

  useLayoutEffect(() => setLayer(id, children), [setLayer, id, children])
  useLayoutEffect(() => () => setLayer(id, null), [setLayer, id])
  return null
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } })
