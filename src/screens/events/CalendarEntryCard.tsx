import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { SwitchRow } from '@/components/SwitchRow'
import { showError } from '@/services/notices'
import type { CalendarEntryControls } from './useCalendarEntry'

interface CalendarEntryCardProps {
  controls: CalendarEntryControls
}

export function CalendarEntryCard({ controls }: CalendarEntryCardProps): ReactElement {
  return (
    <>
      <Card>
        <SwitchRow
          label="Add to my phone’s calendar"
          description="Updated each time you open Tilldesk."
          value={controls.isEnabled}
          onChange={(isEnabled) => controls.setEnabled(isEnabled).catch(showError)}
        />
      </Card>
      {controls.isPermissionDenied && (
        <Banner
          tone="amber"
          message="Tilldesk is not allowed to use your calendar. You can still save the event."
          action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
        />
      )}
    </>
  )
}
