import {
  ChangeExchange,
  type ChangeMessage,
} from '../../models/ChangeExchange';
import { diffTexts } from './diffTexts';
import { SourceText } from './SourceText';

/** Keeps a draft's text and one loaded editor page equal, by exchanging changes. */
export class TextSynchronizer {
  private readonly exchange = new ChangeExchange('host');
  private readonly sendMessage: (message: ChangeMessage) => void;
  private text: SourceText;

  constructor(source: string, sendMessage: (message: ChangeMessage) => void) {
    this.text = new SourceText(source);
    this.sendMessage = sendMessage;
  }

  getPageText(): string {
    return this.text.normalizedText;
  }

  /** Sends the page whatever changed in `source` outside it, as by Undo or sync. */
  updateSource(source: string): void {
    if (source === this.text.source) {
      return;
    }
    const previousText = this.text.normalizedText;
    this.text = new SourceText(source);
    const changes = diffTexts(previousText, this.text.normalizedText);
    this.sendMessage(this.exchange.createMessage(changes));
  }

  /** Returns `source`, the draft's current text, with the page's change applied. */
  applyPageChange(source: string, message: ChangeMessage): string {
    this.updateSource(source);
    this.text.applyChanges(this.exchange.receiveMessage(message));
    return this.text.source;
  }
}
