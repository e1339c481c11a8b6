import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from 'fflate';

/**
 * `docx` hashes and deflates every image in JavaScript without yielding, which blocks the phone for
 * seconds and does not shrink a JPEG. It gets a short token for each photo, and `insertPhotos` stores
 * the JPEG in the part that holds the token.
 */
export class PhotoParts {
  private readonly jpegsByToken = new Map<string, Uint8Array>();

  createToken(jpeg: Uint8Array): Uint8Array {
    const token = `photo-${this.jpegsByToken.size}`;
    this.jpegsByToken.set(token, jpeg);
    return strToU8(token);
  }

  insertPhotos(docx: Uint8Array): Uint8Array {
    const parts: Zippable = {};
    for (const [path, bytes] of Object.entries(unzipSync(docx))) {
      parts[path] = path.endsWith('.jpg') ? [this.getJpeg(strFromU8(bytes)), { level: 0 }] : bytes;
    }
    return zipSync(parts);
  }

  private getJpeg(token: string): Uint8Array {
    const jpeg = this.jpegsByToken.get(token);
    if (!jpeg) throw new Error(`No JPEG was registered for token "${token}".`);
    return jpeg;
  }
}
