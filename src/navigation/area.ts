import type { ComponentType } from 'react'
import type { Query } from '@domain/core/query/query'
import type { IconName } from '@/components/Icon'
import type { BusinessAccess } from '@/store/hooks/useBusiness'
import type { Routes, ScreenProps } from './routes'
import type { SectionId } from './tabs'

export interface SectionProps {
  /** The filter that a link into the section, such as a dashboard card, asks for. */
  initialFilter?: string
}

/** One pill of a tab. */
export interface Section {
  id: SectionId
  label: string
  icon: IconName
  component: ComponentType<SectionProps>
}

export type ScreenMap = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> }

/** What one area of the product adds to the app. */
export interface AppArea {
  sections?: Section[]
  /** Pushed on the stack of the open business. */
  screens?: ScreenMap
  /** Editors and composers of the open business. */
  modals?: ScreenMap
  /** Reachable with or without an open business, so they cannot call `useBusiness`. */
  accountScreens?: ScreenMap
  accountModals?: ScreenMap
  /** The first pages that are loaded in the background, so that they open at once and offline. */
  listPrefetchQueries?(access: BusinessAccess, now: number): Query[]
}
