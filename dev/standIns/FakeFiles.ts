import {Buffer} from 'buffer';
import type {Files, PickedFile, TextFile} from '../../src/services/Files';

export class FakeFiles implements Files {
  readonly sharedFiles: TextFile[] = [];
  readonly sharedTexts: string[] = [];
  /** Null simulates a cancelled picker. `sizeBytes` defaults to the UTF-8 length. */
  fileToPick: {name: string; text: string; sizeBytes?: number} | null = null;
  readCount = 0;
  shouldFail = false;

  async shareFile(file: TextFile): Promise<void> {
    this.checkAvailable();
    this.sharedFiles.push(file);
  }

  async shareText(text: string): Promise<void> {
    this.checkAvailable();
    this.sharedTexts.push(text);
  }

  async pick(): Promise<PickedFile | null> {
    this.checkAvailable();
    if (!this.fileToPick) {
      return null;
    }
    const {name, text, sizeBytes = Buffer.byteLength(text)} = this.fileToPick;
    return {
      name,
      sizeBytes,
      readText: async () => {
        this.readCount += 1;
        return text;
      },
    };
  }

  private checkAvailable(): void {
    if (this.shouldFail) {
      throw new Error('file access failed: shouldFail is true');
    }
  }
}
