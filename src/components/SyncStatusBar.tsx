import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatCount } from '@domain/core/values/text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useIsOnline, useOutboxEntries } from '@/store/hooks/useSession'
import { sizes, spacing, tones } from '@/theme'
import { Icon } from './Icon'
import { Row } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** The offline marker. With unsent changes, it opens their list. */
export function SyncStatusBar(): ReactElement | null {
  const navigation = useAppNavigation()
  const isOnline = useIsOnline()
  const entries = useOutboxEntries()
  const problemCount = entries.filter((entry) => entry.status !== 'queued').length
  if (isOnline && problemCount === 0) return null

  const tone = problemCount > 0 ? 'red' : 'amber'
  const details = describeChanges(entries.length, problemCount)
  const message = isOnline ? details : `Offline · ${details}`
  const content = (
    <Row style={[styles.bar, { backgroundColor: tones[tone].tint }]}>
      <Icon
        name={isOnline ? 'alert-circle' : 'cloud-offline'}
        size={sizes.smallIcon}
        color={tone}
      />
      <Text variant="caption" color={tone} aria-live="polite" isFlexible>
        {message}
      </Text>
      {entries.length > 0 && <Icon name="chevron-forward" size={sizes.smallIcon} color={tone} />}
    </Row>
  )
  if (entries.length === 0) return content
  return (
    <Touchable label={message} onPress={() => navigation.navigate('UnsentChanges')}>
      {content}
    </Touchable>
  )
}

function describeChanges(entryCount: number, problemCount: number): string {
  if (problemCount > 0) return `${formatCount(problemCount, 'change')} not saved`
  return entryCount > 0 ? `${formatCount(entryCount, 'change')} waiting` : 'showing saved data'
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
})
