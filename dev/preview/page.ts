import { registerFonts } from './fonts'
import { previewOptions } from './previewOptions'

const iframe = document.querySelector('iframe')!
// An embedded page takes its prefers-color-scheme from the color-scheme of its iframe.
document.documentElement.style.colorScheme = previewOptions.theme ?? ''
if (previewOptions.width) iframe.style.width = `${previewOptions.width}px`
iframe.src = `phone.html${window.location.search}`

await registerFonts(document)
