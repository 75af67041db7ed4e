import { once } from 'node:events'
import express from 'express'
import { z } from 'zod'
import { LOOPBACK_HOST } from '../addresses'
import { EXPO_ENVIRONMENT, runPackageBinary } from '../backend/processes'
import { SetupError } from '../backend/runScript'
import { createTemporaryDirectory } from '../backend/startBackend'

/** Builds the dev entry for the browser, serves it on a free port, and returns its URL. */
export async function servePreview(): Promise<string> {
  const outputDirectory = await createTemporaryDirectory()
  const exitCode = await runPackageBinary(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory, 'dev'],
    EXPO_ENVIRONMENT,
  )
  if (exitCode !== 0) throw new SetupError(`expo export ended with exit code ${exitCode}.`)
  const server = express().use(express.static(outputDirectory)).listen(0, LOOPBACK_HOST)
  await once(server, 'listening')
  return `http://${LOOPBACK_HOST}:${z.object({ port: z.number() }).parse(server.address()).port}`
}
