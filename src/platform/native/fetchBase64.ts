import axios from 'axios';
import { fromByteArray } from 'base64-js';

export async function fetchBase64(url: string): Promise<string> {
  const { data } = await axios.get<ArrayBuffer>(url, {
    responseType: 'arraybuffer',
  });
  return fromByteArray(new Uint8Array(data));
}
