import { openSection, pressControl } from './interactions'
import { launchIntoBusiness } from './TestPhone'

export async function launchIntoOrder(user, reference = '#1001') {
  const phone = await launchIntoBusiness(user)
  await openSection('Sales', 'Orders')
  await pressControl(`Order ${reference}`)
  return phone
}
