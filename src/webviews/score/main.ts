import { connectToHost } from '../connectToHost';
import './arrayAtPolyfill';
import { scoreProtocol } from './protocol';
import './score.css';
import { ScorePage } from './ScorePage';

// `vexflow/bravura` embeds both fonts. VexFlow measures glyphs, so they must load before it draws.
const FONTS = ['1em Bravura', '1em Academico'];

async function startPage(): Promise<void> {
  await Promise.all(FONTS.map(font => document.fonts.load(font)));
  const sendMessage = connectToHost(scoreProtocol, message =>
    page.showScore(message),
  );
  const page: ScorePage = new ScorePage(sendMessage);
}

startPage();
