import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { memo, type ComponentProps, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { SyncStatusBar } from '@/components/SyncStatusBar'
import { colors } from '@/theme'
import type { Section } from './area'
import { BusinessHeader } from './BusinessHeader'
import type { TabRoutes } from './routes'
import { SectionPills } from './SectionPills'
import type { UnreadCounts } from './tabs'

type SectionContentProps = ComponentProps<Section['component']> & { section: Section }

/** A change of the unread counts renders every tab, but not its section. */
const SectionContent = memo(function SectionContent({
  section,
  ...props
}: SectionContentProps): ReactElement {
  return <section.component {...props} />
})

interface TabScreenProps extends BottomTabScreenProps<TabRoutes> {
  sections: Section[]
  unreadCounts: UnreadCounts
}

export function TabScreen({
  sections,
  unreadCounts,
  route,
  navigation,
}: TabScreenProps): ReactElement {
  const { sectionId, filter, requestId } = route.params ?? {}
  const section = sections.find(({ id }) => id === sectionId) ?? sections[0]
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={styles.header}>
        <BusinessHeader />
        {section && sections.length > 1 && (
          <SectionPills
            sections={sections}
            unreadCounts={unreadCounts}
            selectedId={section.id}
            onSelect={(id) => navigation.setParams({ sectionId: id, filter: undefined })}
          />
        )}
      </View>
      <SyncStatusBar />
      {section && (
        <SectionContent
          key={`${section.id} ${requestId}`}
          section={section}
          initialFilter={filter}
        />
      )}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
})
