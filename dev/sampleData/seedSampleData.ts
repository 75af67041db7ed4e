import { addAgent, createConnectedBusiness } from '../client/businesses'
import { createUser, signInUser } from '../client/users'
import { loadModules } from '../loadModules'
import { TEST_LOGINS, type TestLogin } from '../testLogins'
import { SAMPLE_PROFILES } from './sampleBusinesses'
import type { Seeder } from './seeder'

/** With a `suffix`, a login is distinct from the one that `npm run dev` prints. */
export function addLoginSuffix(login: TestLogin, suffix: string): TestLogin {
  return { ...login, email: login.email.replace('@', `${suffix}@`) }
}

export function hasSampleData(): Promise<boolean> {
  return signInUser(TEST_LOGINS.owner).then(
    () => true,
    () => false,
  )
}

/** Creates the test logins and the sample businesses, with `suffix` in each address and id. */
export async function seedSampleData({ suffix = '', hasRecords = true } = {}): Promise<void> {
  const owner = await createUser(addLoginSuffix(TEST_LOGINS.owner, suffix))
  const agent = await createUser(addLoginSuffix(TEST_LOGINS.agent, suffix))
  await createUser(addLoginSuffix(TEST_LOGINS.empty, suffix))

  const seeders = loadModules<{ seed: Seeder }>(['dev/sampleData/seeders/*.ts'])
  for (const profile of SAMPLE_PROFILES) {
    const business = { ...profile, id: profile.id + suffix, owner, agent }
    await createConnectedBusiness(owner, business.id, business.details)
    await addAgent(owner, business.id, agent)
    if (!hasRecords) continue
    for (const { seed } of seeders) await seed(business)
  }
}
