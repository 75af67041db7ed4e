declare module 'hoodiecrow-imap' {
  import type { Server } from 'node:net'

  export default function hoodiecrow(options: {
    plugins: string[]
    users: Record<string, { password: string; xoauth2: { accessToken?: string } }>
    storage: object
  }): { server: Server }
}
