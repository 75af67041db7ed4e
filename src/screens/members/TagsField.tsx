import { useMemo, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { memberCollection } from '@domain/members/records'
import { formatTags, listTagsByFrequency, normalizeTags } from '@domain/members/tags'
import { Chip, ChipGroup } from '@/components/Chip'
import { TextField } from '@/components/form/TextField'
import { Stack } from '@/components/Stack'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import type { MemberDraft } from './useMemberForm'

const MAX_SUGGESTION_COUNT = 6

interface TagsFieldProps {
  form: MemberDraft['form']
}

/** Comma-separated tags, with the most frequent tags of the cached members as suggestions. */
export function TagsField({ form: { control, setValue } }: TagsFieldProps): ReactElement {
  const view = useCollectionView(useBusiness().id, memberCollection)
  const knownTags = useMemo(() => listTagsByFrequency(view.list()), [view])
  const tags = normalizeTags([useWatch({ control, name: 'tags' })])
  const unusedTags = normalizeTags([...tags, ...knownTags]).slice(tags.length)
  return (
    <Stack gap="xs">
      <TextField
        control={control}
        name="tags"
        label="Tags"
        hint="Separate tags with commas."
        autoCorrect={false}
      />
      <ChipGroup>
        {unusedTags.slice(0, MAX_SUGGESTION_COUNT).map((tag) => (
          <Chip
            key={tag}
            icon="add"
            label={tag}
            accessibilityLabel={`Add tag ${tag}`}
            onPress={() => setValue('tags', formatTags([...tags, tag]))}
          />
        ))}
      </ChipGroup>
    </Stack>
  )
}
