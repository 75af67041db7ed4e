import { render } from '@testing-library/react-native'

/**
 * Like `render`, for a tree that snapshots update at any time. A `findBy` query yields to the event
 * loop after it has matched, so its element can unmount before it resolves. It then waits again.
 */
export function renderLive(tree) {
  const view = render(tree)
  const isMounted = (element) =>
    element === view.UNSAFE_root || (element.parent !== null && isMounted(element.parent))

  for (const name of Object.keys(view).filter((key) => key.startsWith('find'))) {
    const runQuery = view[name]
    view[name] = async (...parameters) => {
      const result = await runQuery(...parameters)
      return [result].flat().every(isMounted) ? result : view[name](...parameters)
    }
  }
  return view
}
