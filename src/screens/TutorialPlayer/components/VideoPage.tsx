import type { ReactElement } from 'react';
import { WebPage } from '../../../components/WebPage';
import { useWebPage } from '../../../hooks/useWebPage';
import page from '../../../webviews/generated/video.json';
import {
  videoProtocol,
  type PageMessage,
} from '../../../webviews/video/protocol';
import { VideoPlaceholder } from './VideoPlaceholder';

interface VideoPageProps {
  base64: string;
  label: string;
  onMessage: (message: PageMessage) => void;
}

export function VideoPage({
  base64,
  label,
  onMessage,
}: VideoPageProps): ReactElement {
  const { connection, sendMessage } = useWebPage(videoProtocol, {
    onReady: (): void => sendMessage({ type: 'play', base64, label }),
    onMessage,
  });

  return (
    <WebPage
      connection={connection}
      html={page.html}
      label={label}
      placeholder={<VideoPlaceholder />}
    />
  );
}
