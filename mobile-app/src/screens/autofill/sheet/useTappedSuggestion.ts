import { useEffect, useEffectEvent } from 'react'

/** Chooses, once, the item whose system suggestion opened the sheet. An item that no longer matches is ignored. */
export function useTappedSuggestion<Item extends { id: string }>(
  itemId: string | undefined,
  matches: readonly Item[],
  onChoose: (item: Item) => void
): void {
  const chooseItem = useEffectEvent(() => {
    const item = matches.find(({ id }) => id === itemId)
    if (item) onChoose(item)
  })
  useEffect(() => chooseItem(), [])
}
