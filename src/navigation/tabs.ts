import type { IconName } from '@/components/Icon'

export const TABS = [
  { name: 'Home', icon: 'home', sectionIds: ['dashboard', 'needsMe', 'reports'] },
  { name: 'Support', icon: 'chatbubbles', sectionIds: ['tickets', 'inbox', 'chat'] },
  { name: 'Sales', icon: 'cart', sectionIds: ['orders', 'carts', 'invoices', 'pipeline'] },
  { name: 'Members', icon: 'people', sectionIds: ['members'] },
  { name: 'Work', icon: 'briefcase', sectionIds: ['tasks', 'events', 'ai'] },
] as const satisfies { name: string; icon: IconName; sectionIds: string[] }[]

export type Tab = (typeof TABS)[number]
export type TabName = Tab['name']
export type SectionId = Tab['sectionIds'][number]
export type UnreadCounts = Partial<Record<SectionId, number>>

export function getSectionTab(sectionId: SectionId): Tab {
  return TABS.find((tab) => tab.sectionIds.some((id) => id === sectionId)) ?? TABS[0]
}
