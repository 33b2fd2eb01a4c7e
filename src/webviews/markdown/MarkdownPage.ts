import { Transaction } from '@codemirror/state';
import type { ViewUpdate } from '@codemirror/view';
import { ChangeExchange } from '../../models/ChangeExchange';
import { createCommandEdit, listActiveFormats } from './commands';
import { insertLink, isLinkTrigger } from './commands/linkInsertion';
import { EditingView } from './editing/EditingView';
import { Finder } from './Finder';
import { ImageLoader } from './ImageLoader';
import { LinkResolver } from './links';
import type { HostMessage, PageOptions, SendToHost } from './protocol';
import { ReadingView } from './reading/ReadingView';
import { listenForTaps } from './taps';

function getUndoGroup(transaction: Transaction): 'text' | 'link' | undefined {
  if (transaction.isUserEvent('input.link')) {
    return 'link';
  }
  const userEvent = transaction.annotation(Transaction.userEvent) ?? '';
  const isTyping = /^(input$|input\.type|delete\.(backward|forward))/.test(
    userEvent,
  );
  return isTyping ? 'text' : undefined;
}

/** Connects the two views to the app. The editing view holds the text, also while it is hidden. */
export class MarkdownPage {
  private readonly exchange = new ChangeExchange('page');
  private readonly readingView = new ReadingView();
  private readonly editingView: EditingView;
  private readonly imageLoader: ImageLoader;
  private readonly finder: Finder;
  private readonly sendMessage: SendToHost;
  private isReading = false;
  private reportedFormats = '';

  constructor(text: string, options: PageOptions, sendMessage: SendToHost) {
    this.sendMessage = sendMessage;
    this.imageLoader = new ImageLoader(sendMessage);
    this.editingView = new EditingView(text, {
      onUpdate: update => this.reportUpdate(update),
      onUndo: direction => sendMessage({ type: 'applyUndoStep', direction }),
    });
    this.finder = new Finder(
      () => (this.isReading ? this.readingView : this.editingView),
      sendMessage,
    );
    listenForTaps(sendMessage, checkbox => this.toggleTask(checkbox));
    this.setOptions(options);
  }

  handleMessage(message: Exclude<HostMessage, { type: 'load' }>): void {
    const { editingView } = this;
    switch (message.type) {
      case 'setOptions':
        return this.setOptions(message.options);
      case 'change':
        editingView.applyRemoteChanges(this.exchange.receiveMessage(message));
        return this.refreshViews();
      case 'setFocus':
        return editingView.setFocus(message.hasFocus);
      case 'runCommand':
        return editingView.applyEdit(
          createCommandEdit(editingView.state, message.command),
        );
      case 'insertLink':
        return editingView.applyEdit(
          insertLink(editingView.state, message.target),
        );
      case 'find':
        return this.finder.setQuery(message.query);
      case 'moveMatch':
        return this.finder.moveMatch(message.step);
      case 'setImage':
        return this.imageLoader.setImage(message.assetKey, message.dataUrl);
    }
  }

  private setOptions(options: PageOptions): void {
    const context = {
      labels: options.labels,
      linkResolver: new LinkResolver(options),
      imageLoader: this.imageLoader,
    };
    this.isReading = options.mode === 'reading';
    document.body.dataset.mode = options.mode;
    this.editingView.configureView(options.mode, context);
    this.readingView.setContext(this.isReading ? context : null);
    this.refreshViews();
  }

  private refreshViews(): void {
    this.readingView.renderText(this.editingView.state.doc);
    this.finder.refreshMatches();
  }

  private toggleTask(checkbox: HTMLElement): void {
    this.editingView.toggleTask(
      this.isReading
        ? this.readingView.toggleCheckbox(checkbox)
        : this.editingView.findTaskMarker(checkbox),
    );
  }

  private reportUpdate(update: ViewUpdate): void {
    for (const transaction of update.transactions) {
      if (
        transaction.docChanged &&
        !transaction.annotation(Transaction.remote)
      ) {
        this.sendMessage({
          ...this.exchange.createMessage(transaction.changes),
          undoGroup: getUndoGroup(transaction),
        });
      }
      if (isLinkTrigger(transaction)) {
        this.sendMessage({ type: 'requestLink' });
      }
    }
    if (update.focusChanged) {
      this.sendMessage({
        type: 'focusChanged',
        hasFocus: update.view.hasFocus,
      });
    }
    if (update.view.hasFocus || update.docChanged) {
      this.reportFormats();
    }
  }

  private reportFormats(): void {
    const formats = listActiveFormats(this.editingView.state);
    if (formats.join() !== this.reportedFormats) {
      this.reportedFormats = formats.join();
      this.sendMessage({ type: 'formatsChanged', formats });
    }
  }
}
