import { deliverMail } from '../../client/mail'
import { deliverWebhook } from '../../client/webhooks'
import { SAMPLE_CUSTOMERS } from '../sampleBusinesses'
import type { Seeder } from '../seeder'

const { marcus } = SAMPLE_CUSTOMERS

export const seed: Seeder = async ({ id, owner, supportAddress, inboxAddress }) => {
  await deliverMail(id, {
    from: { name: owner.displayName, address: owner.email },
    to: supportAddress,
    subject: 'Fwd: Gift note missing',
    text: `This came to my own address. He orders every month, so be generous.

---------- Forwarded message ---------
From: ${marcus.name} <${marcus.email}>
Subject: Gift note missing

The parcel reached my mother, but without the gift note. Could you post her one?`,
  })

  const damagedMail = `From: Harbour Couriers <dispatch@harbour-couriers.example>
To: ${inboxAddress}
Subject: Collection moved to Thursday
Content-Type: multipart/mixed; boundary=missing

Our van comes on Thursday this week, between 2 and 4 pm.`
  await deliverWebhook(id, 'email', damagedMail)
}
