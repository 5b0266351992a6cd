import { useState } from 'react'

/** A set of checked rows. `getSelection` returns the props of one row's checkbox. */
export function useSelection<Key>(getInitialKeys: () => Set<Key>) {
  const [selectedKeys, setSelectedKeys] =
    useState<ReadonlySet<Key>>(getInitialKeys)

  function toggleKey(key: Key): void {
    setSelectedKeys((previousKeys) => {
      const keys = new Set(previousKeys)
      if (!keys.delete(key)) keys.add(key)
      return keys
    })
  }

  return {
    selectedKeys,
    getSelection: (key: Key) => ({
      isSelected: selectedKeys.has(key),
      onPress: () => toggleKey(key)
    })
  }
}
