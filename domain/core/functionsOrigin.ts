export const FUNCTIONS_REGION = 'us-central1'

export function getFunctionsOrigin(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`
}
