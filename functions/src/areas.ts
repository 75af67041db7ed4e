import { accountsArea } from './accounts'
import { aiArea } from './ai'
import { attachmentsArea } from './attachments'
import { blockedSendersArea } from './blockedSenders'
import { businessesArea } from './businesses'
import { cartsArea } from './carts'
import { chatArea } from './chat'
import { connectionsArea } from './connections'
import { coreArea } from './core'
import type { ServerArea } from './core/area'
import { dataTransferArea } from './dataTransfer'
import { dealsArea } from './deals'
import { imapArea } from './imap'
import { inboundMailArea } from './inboundMail'
import { inboxArea } from './inbox'
import { invoicesArea } from './invoices'
import { mailArea } from './mail'
import { mailboxArea } from './mailbox'
import { memberMergeArea } from './memberMerge'
import { membersArea } from './members'
import { monthEndArea } from './monthEnd'
import { createOrderActionsArea } from './orderActions'
import { ordersArea } from './orders'
import { personalDataArea } from './personalData'
import { pushArea } from './push'
import { reportsArea } from './reports'
import { searchArea } from './search'
import { smsArea } from './sms'
import { staffArea } from './staff'
import { storefrontsArea } from './storefronts'
import { tasksArea } from './tasks'
import { ticketsArea } from './tickets'
import { webhooksArea } from './webhooks'
import { wooCommerceArea } from './wooCommerce'

const STATIC_AREAS: ServerArea[] = [
  accountsArea,
  aiArea,
  attachmentsArea,
  blockedSendersArea,
  businessesArea,
  cartsArea,
  chatArea,
  connectionsArea,
  coreArea,
  dataTransferArea,
  dealsArea,
  imapArea,
  inboundMailArea,
  inboxArea,
  invoicesArea,
  mailArea,
  mailboxArea,
  memberMergeArea,
  membersArea,
  monthEndArea,
  ordersArea,
  personalDataArea,
  pushArea,
  reportsArea,
  searchArea,
  smsArea,
  staffArea,
  storefrontsArea,
  tasksArea,
  ticketsArea,
  webhooksArea,
  wooCommerceArea,
]

export const AREAS: ServerArea[] = [
  ...STATIC_AREAS,
  createOrderActionsArea(STATIC_AREAS.flatMap((area) => area.storefrontWriters ?? [])),
]
