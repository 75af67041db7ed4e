import type { Page } from 'playwright-core'
import { fillField, openSection, pressControl, pressFirst, type Scene } from '../scene'

async function openChats(page: Page, kindLabel = 'Members'): Promise<void> {
  await openSection(page, 'Support', 'Chat')
  await page.getByRole('radio', { name: kindLabel }).click()
}

function defineListScene(name: string, kindLabel: string, buttonLabel?: string): Scene {
  return {
    name,
    async open(page) {
      await openChats(page, kindLabel)
      if (buttonLabel) await pressControl(page, buttonLabel)
    },
  }
}

function defineConversationScene(
  name: string,
  kindLabel: string,
  title: RegExp,
  interact?: Scene['open'],
): Scene {
  return {
    name,
    needsRecords: true,
    async open(page) {
      await openChats(page, kindLabel)
      await pressFirst(page, title)
      await interact?.(page)
    },
  }
}

export const scenes: Scene[] = [
  defineListScene('chat-members', 'Members'),
  defineListScene('chat-team', 'Team'),
  defineListScene('chat-sms', 'SMS'),
  defineListScene('chat-new-member', 'Members', 'New chat'),
  defineListScene('chat-new-team', 'Team', 'New team chat'),
  defineListScene('chat-new-sms', 'SMS', 'New text message'),
  defineListScene('chat-website', 'Members', 'Website chat'),
  defineConversationScene('chat-conversation', 'Members', /^Amara/),
  defineConversationScene('chat-conversation-menu', 'Members', /^The Grand/, (page) =>
    pressControl(page, 'More actions'),
  ),
  defineConversationScene('chat-visitor', 'Members', /^Tom/, (page) =>
    fillField(page, 'Message', 'We do. It takes about a week.'),
  ),
  defineConversationScene('chat-visitor-new-member', 'Members', /^Tom/, async (page) => {
    await pressControl(page, 'More actions')
    await pressControl(page, 'Link to a member')
    await pressControl(page, 'New member')
  }),
  defineConversationScene('chat-group', 'Team', /^Spring market/, (page) =>
    pressControl(page, 'Group details'),
  ),
  defineConversationScene('chat-sms-thread', 'SMS', /^Priya/, (page) =>
    fillField(page, 'Message', 'Until 7. See you later!'),
  ),
  defineConversationScene('chat-sms-failed', 'SMS', /^\+1 202 555 0199/),
  defineConversationScene('chat-sms-other-number', 'SMS', /^\+1 202 555 0199/, (page) =>
    pressControl(page, 'Other number'),
  ),
  defineConversationScene('chat-sms-picture', 'SMS', /^\+1 202 555 0187/),
  defineConversationScene('chat-sms-opted-out', 'SMS', /^Daniel/),
]
