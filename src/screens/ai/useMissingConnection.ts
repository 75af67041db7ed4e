import type { EmptyStateProps } from '@/components/EmptyState'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'

/** What to show while the open business has no AI connection, and undefined once it has one. */
export function useMissingConnection(): EmptyStateProps | undefined {
  const navigation = useAppNavigation()
  const isConnected = useBusiness().connectedKinds.includes('ai')
  const canConnect = usePermission('manageConnections')
  if (isConnected) return undefined

  const notice = { icon: 'sparkles-outline', title: 'AI is not connected' } as const
  if (!canConnect) {
    return { ...notice, explanation: 'Ask the owner of the business to connect an AI server.' }
  }
  return {
    ...notice,
    explanation: 'Connect your own AI server, such as Ollama or llama.cpp, to use these tools.',
    action: {
      label: 'Set up AI',
      onPress: () => navigation.navigate('ConnectionEditor', { kind: 'ai' }),
    },
  }
}
