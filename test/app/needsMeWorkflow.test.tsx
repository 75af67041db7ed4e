import { fireEvent, screen } from '@testing-library/react-native'
import { FlatList } from 'react-native'
import { waitUntil } from '@dev/waitUntil'
import { createTestBusiness } from '../support/builders'
import { listMessageTexts, readConversation, receiveChatMessage } from '../support/chat'
import { fillField, openSection, pressControl } from '../support/interactions'
import { waitForMail } from '../support/mailCatcher'
import { createTestSavedReply } from '../support/savedReplies'
import { launchApp, launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket } from '../support/tickets'
import { extendUndoWindow } from '../support/undo'

describe('with tickets in two businesses', () => {
  let tickets

  beforeEach(async () => {
    const shopA = await createTestBusiness({ name: 'Shop A' })
    const shopB = await createTestBusiness({ name: 'Shop B', owner: shopA.owner })
    await Promise.all([shopA, shopB].map((shop) => createTestSavedReply(shop)))
    tickets = []
    for (const [index, shop] of [shopA, shopA, shopB].entries()) {
      const mail = { subject: `Subject ${index}`, text: `Question ${index}` }
      tickets.push(await createTestTicket(shop, mail))
    }
    await launchApp(shopA.owner)
    await pressControl('Shop A')
    await openSection('Home', 'Needs me')
    await screen.findByText('Now (3)')
  })

  it('takes three taps to answer each with a saved reply and reach the next', async () => {
    await pressControl('Subject 0, Shop A')
    for (const { preview } of tickets) {
      await screen.findByText(preview)
      for (const label of ['Saved replies', 'Thanks', 'Send']) await pressControl(label)
    }

    expect(await screen.findByText('Nothing needs you right now')).toBeOnTheScreen()
    expect(
      await Promise.all(tickets.map(({ customerEmail }) => waitForMail(customerEmail))),
    ).toEqual(
      Array(3).fill(expect.objectContaining({ text: expect.stringContaining('Thank you!') })),
    )
  })

  it('keeps the list mounted behind a ticket of the open business', async () => {
    const list = screen.UNSAFE_getByType(FlatList).instance
    await pressControl('Subject 0, Shop A')
    await pressControl('Back')

    expect(screen.UNSAFE_getByType(FlatList).instance === list).toBe(true)
  })

  it('returns to the same scroll position from another business', async () => {
    const size = { width: 390, height: 2000 }
    fireEvent.scroll(screen.getByText('Subject 0'), {
      nativeEvent: { contentOffset: { x: 0, y: 140 }, contentSize: size, layoutMeasurement: size },
    })
    await pressControl('Subject 2, Shop B')
    await pressControl('Back')
    const scrollToOffset = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, 'scrollToOffset')
    fireEvent(await screen.findByText('Subject 0'), 'contentSizeChange', size.width, size.height)

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 140, animated: false })
  })
})

describe('with two waiting chats', () => {
  let conversationId

  beforeEach(async () => {
    const business = await createTestBusiness()
    conversationId = await receiveChatMessage(business, 'In stock?')
    await receiveChatMessage(business, 'Thanks!', { name: 'Nora New', email: 'nora@example.com' })
    await launchIntoBusiness(business.owner)
    await openSection('Home', 'Needs me')
    await pressControl('Maria Member, Test Shop')
    await screen.findByLabelText('Maria Member: In stock?')
  })

  it('keeps a chat that was read but not answered', async () => {
    await waitUntil(async () => (await readConversation(conversationId)).unreadCount === 0)
    await pressControl('Back')

    expect(await screen.findByLabelText('Maria Member, Test Shop')).toBeOnTheScreen()
  })

  it('opens the next chat when one is marked as done', async () => {
    await pressControl('Mark as done')

    expect(await screen.findByLabelText('Nora New: Thanks!')).toBeOnTheScreen()
  })

  it('returns to the unsent text on Undo', async () => {
    extendUndoWindow()
    await fillField('Message', 'Sold out')
    await pressControl('Send')
    await pressControl('Undo')
    await screen.findByLabelText('Maria Member: In stock?')

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Sold out')
    expect(await listMessageTexts(conversationId)).toEqual(['In stock?'])
  })
})
