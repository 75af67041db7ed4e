export interface TestLogin {
  email: string
  displayName: string
}

export const TEST_PASSWORD = 'tilldesk-dev'

export const TEST_LOGINS = {
  owner: { email: 'owner@tilldesk.test', displayName: 'Maya Lindqvist' },
  agent: { email: 'agent@tilldesk.test', displayName: 'Tomás Ferreira' },
  empty: { email: 'empty@tilldesk.test', displayName: 'Noor Haddad' },
} satisfies Record<string, TestLogin>
