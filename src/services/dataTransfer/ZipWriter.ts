import { Zip, ZipDeflate } from 'fflate'

export type ArchiveOutcome = 'complete' | 'empty' | 'aborted'

/** Passes on the bytes of a ZIP file as they are written, so that it is never in memory. */
export class ZipWriter {
  private readonly zip: Zip
  private openFile: ZipDeflate | undefined

  constructor(appendBytes: (bytes: Uint8Array) => void) {
    this.zip = new Zip((error, bytes) => {
      if (error) throw error
      appendBytes(bytes)
    })
  }

  /** Consecutive writes to one `path` make up one file. */
  write(path: string, bytes: Uint8Array): void {
    if (this.openFile?.filename !== path) {
      this.closeFile()
      // PDFs and images are compressed already. Some tools accept a streamed file only as DEFLATE.
      this.openFile = new ZipDeflate(path, { level: 0 })
      this.zip.add(this.openFile)
    }
    this.openFile.push(bytes)
  }

  end(): void {
    this.closeFile()
    this.zip.end()
  }

  private closeFile(): void {
    this.openFile?.push(new Uint8Array(), true)
  }
}
