import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { aiToolSchema, type AiTool } from '@domain/ai/records'
import { THREAD_KINDS_BY_TOOL } from '@domain/ai/tools'
import { Banner } from '@/components/Banner'
import { IconTile } from '@/components/IconTile'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { Section } from '@/components/Section'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useDisclosure } from '@/components/useDisclosure'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { spacing } from '@/theme'
import { ThreadPickerSheet } from './ThreadPickerSheet'
import { TOOL_DETAILS } from './toolDetails'
import { useMissingConnection } from './useMissingConnection'

/** The tools, above the history of runs. */
export function AiCenterHeader(): ReactElement {
  const navigation = useAppNavigation()
  const missingConnection = useMissingConnection()
  const picker = useDisclosure()
  const [pickerTool, setPickerTool] = useState<AiTool>('draftReply')

  function startTool(tool: AiTool): void {
    if (THREAD_KINDS_BY_TOOL[tool].length === 0) {
      return navigation.navigate('AiTool', { tool, link: null })
    }
    setPickerTool(tool)
    picker.onOpen()
  }

  return (
    <Stack gap="lg" style={styles.header}>
      {missingConnection && (
        <Banner
          tone="amber"
          message={`${missingConnection.title}. ${missingConnection.explanation}`}
          action={missingConnection.action}
        />
      )}
      <Section title="Tools">
        <ListGroup>
          {aiToolSchema.options.map((tool) => {
            const { label, description, icon, tone } = TOOL_DETAILS[tool]
            return (
              <ListItem
                key={tool}
                title={label}
                subtitle={description}
                leading={<IconTile icon={icon} tone={tone} />}
                onPress={() => startTool(tool)}
              />
            )
          })}
        </ListGroup>
      </Section>
      <Text role="heading" variant="overline" color="secondary">
        History
      </Text>
      <ThreadPickerSheet
        {...picker}
        title={TOOL_DETAILS[pickerTool].label}
        kinds={THREAD_KINDS_BY_TOOL[pickerTool]}
        onSelect={(link) => navigation.navigate('AiTool', { tool: pickerTool, link })}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
})
