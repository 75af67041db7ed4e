/** Holds file contents. Every path starts with `<businessId>/`. */
export interface AttachmentStore {
  write(path: string, content: Buffer): Promise<void>
  read(path: string): Promise<Buffer>
  /** Does nothing if the file does not exist. */
  delete(path: string): Promise<void>
  deleteBusiness(businessId: string): Promise<void>
}
