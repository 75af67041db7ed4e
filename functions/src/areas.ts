import type { ServerArea } from './area'
import { accountsArea } from './accounts'
import { aiArea } from './ai'
import { attachmentsArea } from './attachments'
import { businessesArea } from './businesses'
import { cartsArea } from './carts'
import { chatArea } from './chat'
import { connectionsArea } from './connections'
import { dataTransferArea } from './dataTransfer'
import { inboxArea } from './inbox'
import { invoicesArea } from './invoices'
import { mailArea } from './mail'
import { membersArea } from './members'
import { pushArea } from './push'
import { smsArea } from './sms'
import { staffArea } from './staff'
import { storefrontsArea } from './storefronts'
import { tasksArea } from './tasks'
import { ticketsArea } from './tickets'

export const AREAS: ServerArea[] = [
  accountsArea,
  aiArea,
  attachmentsArea,
  businessesArea,
  cartsArea,
  chatArea,
  connectionsArea,
  dataTransferArea,
  inboxArea,
  invoicesArea,
  mailArea,
  membersArea,
  pushArea,
  smsArea,
  staffArea,
  storefrontsArea,
  tasksArea,
  ticketsArea,
]
