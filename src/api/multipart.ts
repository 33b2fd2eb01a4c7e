import { strToU8 } from 'fflate';
import { concatenateBytes } from '../models/bytes';

interface MultipartBody {
  contentType: string;
  data: ArrayBuffer;
}

/**
 * Encodes `bytes` as the form field "file", because React Native's `FormData`
 * cannot hold bytes. `boundary` must not occur in `bytes`.
 */
export function encodeFileField(
  bytes: Uint8Array,
  boundary: string,
): MultipartBody {
  const header = strToU8(
    `--${boundary}\r\n` +
      'Content-Disposition: form-data; name="file"; filename="image"\r\n' +
      'Content-Type: application/octet-stream\r\n\r\n',
  );
  const footer = strToU8(`\r\n--${boundary}--\r\n`);
  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    data: concatenateBytes([header, bytes, footer]).buffer,
  };
}
