import { connectToHost } from '../connectToHost';
import { MarkdownPage } from './MarkdownPage';
import { markdownProtocol } from './protocol';
import './styles/content.css';
import './styles/editing.css';
import './styles/reading.css';

let page: MarkdownPage | undefined;

const sendMessage = connectToHost(markdownProtocol, message => {
  if (message.type === 'load') {
    page = new MarkdownPage(message.text, message.options, sendMessage);
  } else {
    page?.handleMessage(message);
  }
});
