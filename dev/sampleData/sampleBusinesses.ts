import type { BusinessDetails } from '../client/businesses'

export interface SampleCustomer {
  name: string
  email: string
  phone?: string
}

export interface SampleProduct {
  name: string
  unitPrice: number
}

export interface SampleProfile {
  id: string
  details: BusinessDetails
  supportAddress: string
  inboxAddress: string
  products: [SampleProduct, SampleProduct, SampleProduct, ...SampleProduct[]]
}

/** Invented people. The phone numbers are in ranges reserved for fiction. */
export const SAMPLE_CUSTOMERS = {
  amara: { name: 'Amara Okafor', email: 'amara.okafor@example.com', phone: '+12025550143' },
  jonas: { name: 'Jonas Müller', email: 'jonas.mueller@example.org' },
  priya: { name: 'Priya Raman', email: 'priya.raman@example.com', phone: '+14155550178' },
  chloe: { name: 'Chloé Lefèvre', email: 'chloe@example.net' },
  daniel: { name: 'Daniel Whitaker', email: 'd.whitaker@example.com', phone: '+13125550119' },
  yuki: { name: 'Yuki Tanaka', email: 'yuki.tanaka@example.org' },
  sofia: { name: 'Sofía Álvarez', email: 'sofia.alvarez@example.com', phone: '+16175550162' },
  marcus: { name: 'Marcus Bell', email: 'marcus.bell@example.net' },
  hotel: {
    name: 'The Grand Northumberland Harbour Hotel & Conference Centre Co',
    email: 'purchasing.department@grand-northumberland-harbour.example.com',
  },
} satisfies Record<string, SampleCustomer>

export const SAMPLE_PROFILES: [SampleProfile, SampleProfile] = [
  {
    id: 'fern-and-clay',
    details: {
      name: 'Fern & Clay',
      currency: 'USD',
      timeZone: 'America/New_York',
      country: 'US',
      senderAddresses: ['support@fernandclay.example', 'hello@fernandclay.example'],
      ticketAddresses: ['support@fernandclay.example'],
    },
    supportAddress: 'support@fernandclay.example',
    inboxAddress: 'hello@fernandclay.example',
    products: [
      { name: 'Speckled stoneware mug', unitPrice: 2800 },
      { name: 'Terracotta planter, large', unitPrice: 6400 },
      { name: 'Glazed serving bowl', unitPrice: 5200 },
      { name: 'Linen apron', unitPrice: 4500 },
      { name: 'Dinner plates, set of four', unitPrice: 11800 },
    ],
  },
  {
    id: 'northbound-coffee',
    details: {
      name: 'Northbound Coffee',
      currency: 'EUR',
      timeZone: 'Europe/Berlin',
      country: 'DE',
      senderAddresses: ['help@northbound.example', 'office@northbound.example'],
      ticketAddresses: ['help@northbound.example'],
    },
    supportAddress: 'help@northbound.example',
    inboxAddress: 'office@northbound.example',
    products: [
      { name: 'Ceramic pour-over dripper', unitPrice: 2490 },
      { name: 'Hand grinder', unitPrice: 8900 },
      { name: 'Glass carafe, 600 ml', unitPrice: 3200 },
      { name: 'Ethiopia Guji, 250 g', unitPrice: 1450 },
      { name: 'House espresso, 1 kg', unitPrice: 3400 },
    ],
  },
]
