import { toByteArray } from 'base64-js';
import { connectToHost } from '../connectToHost';
import { createElement } from '../createElement';
import { videoProtocol, type HostMessage } from './protocol';
import './video.css';

const MEDIA_TYPE = 'video/mp4';

const sendMessage = connectToHost(videoProtocol, playVideo);

function createSource(url: string): HTMLElement {
  return createElement('source', { src: url, type: MEDIA_TYPE });
}

function playVideo({ base64, label }: HostMessage): void {
  const blob = new Blob([new Uint8Array(toByteArray(base64))], {
    type: MEDIA_TYPE,
  });
  // The page has no origin. A web view that refuses its blob URL for that reason plays the next source.
  const blobSource = createSource(URL.createObjectURL(blob));
  const dataSource = createSource(`data:${MEDIA_TYPE};base64,${base64}`);
  const video = createElement(
    'video',
    {
      'aria-label': label,
      autoplay: '',
      controls: '',
      controlslist: 'nodownload',
      disablepictureinpicture: '',
      disableremoteplayback: '',
      playsinline: '',
    },
    [blobSource, dataSource],
  ) as HTMLVideoElement;
  // A muted video may start without a touch inside the page.
  video.muted = true;
  for (const type of ['playing', 'ended', 'error'] as const) {
    video.addEventListener(type, () => sendMessage({ type }));
  }
  // A file that fails to load raises `error` on its source, and not on the video.
  dataSource.addEventListener('error', () => sendMessage({ type: 'error' }));
  document.body.replaceChildren(video);
}
