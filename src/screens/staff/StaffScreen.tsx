import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { ListGroup } from '@/components/ListGroup'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness, useMembership, usePermission, useStaff } from '@/store/hooks/useBusiness'
import { SentInvitesSection } from './SentInvitesSection'
import { StaffItem } from './StaffItem'

export function StaffScreen({ navigation }: ScreenProps<'Staff'>): ReactElement {
  const business = useBusiness()
  const canManageStaff = usePermission('manageStaff')
  const ownMembership = useMembership()
  const staff = [ownMembership, ...useStaff().filter(({ id }) => id !== ownMembership.id)]
  return (
    <Screen title="Staff" subtitle={business.name}>
      <ScrollContent>
        {canManageStaff && (
          <Button
            icon="person-add"
            label="Invite someone"
            onPress={() => navigation.navigate('InviteEditor')}
          />
        )}
        <Section title="Team">
          <ListGroup>
            {staff.map((membership) => (
              <StaffItem key={membership.id} membership={membership} />
            ))}
          </ListGroup>
        </Section>
        {canManageStaff && <SentInvitesSection />}
      </ScrollContent>
    </Screen>
  )
}
