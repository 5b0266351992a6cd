import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url'

const appFontUrls = import.meta.glob<string>(
  '../../mobile-app/assets/fonts/*.ttf',
  { eager: true, query: '?url', import: 'default' }
)

/** Each file is named after its PostScript name, which is the `fontFamily` on both phones. */
export async function registerFonts(target: Document): Promise<void> {
  const fontUrls = { ...appFontUrls, 'MaterialDesignIcons.ttf': iconFontUrl }
  await Promise.all(
    Object.entries(fontUrls).map(async ([filePath, url]) => {
      const family = filePath.replace(/^.*\/|\.ttf$/g, '')
      // The full weight range stops the browser from synthesising bold.
      const font = new FontFace(family, `url(${url})`, { weight: '100 900' })
      target.fonts.add(await font.load())
    })
  )
}
