import { Dimensions } from 'react-native'
import {
  getMaxFontScale,
  MAX_BAR_FONT_SCALE
} from '../../mobile-app/src/components/fontScaling'

/** react-native-web gives each Text and TextInput `dir="auto"`. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] [style*=font-size]'
/** Icons, and the text inside a ring or a tile. */
const FIXED_TEXT_SELECTOR =
  '[style*=MaterialDesignIcons], [aria-hidden=true] > *'
const BAR_SELECTOR = '[role=tab], header h1'

/** Simulates the system's text size, which react-native-web ignores along with `maxFontSizeMultiplier`. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions)
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale })

  const scaledElements = new WeakSet<Element>()
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      TEXT_SELECTOR
    )) {
      if (scaledElements.has(element) || element.matches(FIXED_TEXT_SELECTOR))
        continue
      scaledElements.add(element)
      scaleText(element, fontScale)
    }
  }).observe(document.body, { childList: true, subtree: true })
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const style = getComputedStyle(element)
  const fontSize = parseFloat(style.fontSize)
  const lineHeight = parseFloat(style.lineHeight)
  const scale = Math.min(
    fontScale,
    element.closest(BAR_SELECTOR)
      ? MAX_BAR_FONT_SCALE
      : getMaxFontScale(fontSize)
  )
  element.style.fontSize = `${fontSize * scale}px`
  if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`
}
