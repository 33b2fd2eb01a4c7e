import axios, { type AxiosRequestConfig } from 'axios';
import { getServerUrl, hasServer } from '../../browser/getServerUrl';

/** Returns null if there is no server, or it does not serve `path`. */
export async function requestDevRoute<Body>(
  path: string,
  config?: AxiosRequestConfig,
): Promise<Body | null> {
  if (!hasServer()) {
    return null;
  }
  return axios<Body>(getServerUrl() + path, config).then(
    response => response.data,
    () => null,
  );
}
