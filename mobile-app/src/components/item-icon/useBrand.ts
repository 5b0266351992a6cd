import { useEffect, useMemo, useState } from 'react'
import { createBrandIndex, findBrand } from './findBrand'
import type { Brand, BrandIndex } from './findBrand'

let loadedIndex: BrandIndex | null = null

/** The glyphs are large, so they load on first use rather than before the unlock screen. */
export async function loadBrandIndex(): Promise<BrandIndex> {
  const { brandIcons } = await import('./brandIcons.generated')
  loadedIndex ??= createBrandIndex(brandIcons)
  return loadedIndex
}

export function useBrand(name: string, domain = ''): Brand | undefined {
  const [index, setIndex] = useState(loadedIndex)

  useEffect(() => {
    if (!index) void loadBrandIndex().then(setIndex)
  }, [index])

  return useMemo(
    () =>
      index ? (findBrand(index, name) ?? findBrand(index, domain)) : undefined,
    [index, name, domain]
  )
}
