import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { sizes, spacing } from '@/theme'
import { Button, type ButtonProps } from './Button'
import { Icon, type IconName } from './Icon'
import { Stack } from './Stack'
import { Text } from './Text'

export interface EmptyStateProps {
  icon: IconName
  title: string
  explanation: string
  action?: ButtonProps
}

export function EmptyState({ icon, title, explanation, action }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="lg" style={styles.container}>
      <Icon name={icon} size={sizes.emptyIcon} />
      <Stack gap="xs">
        <Text role="heading" variant="subheading" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {explanation}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxxl },
})
