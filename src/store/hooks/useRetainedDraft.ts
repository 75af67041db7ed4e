import { useState } from 'react'
import { useStore } from 'zustand'
import type { Draft } from '../DraftStore'
import { useBusiness } from './useBusiness'
import { useSession } from './useSession'

/** The draft as it first appeared, so that its editor stays while it closes after a submit. */
export function useRetainedDraft(draftKey: string): Draft | undefined {
  const { drafts } = useSession()
  const businessId = useBusiness().id
  const storedDraft = useStore(drafts.state, () => drafts.find(businessId, draftKey))
  const [draft, setDraft] = useState(storedDraft)
  if (!draft && storedDraft) setDraft(storedDraft)
  return draft
}
