import type { Text } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { createElement } from '../../createElement';
import { createCheckbox, type RenderContext } from '../elements';
import {
  isNestedTooDeeply,
  listChildren,
  markdownSupport,
  readRange,
} from '../syntax';
import { InlineRenderer } from './InlineRenderer';
import { findCellEnd, listAlignments, listCells } from './tables';

/** Renders a whole text as elements, for the reading view. */
export class BlockRenderer {
  private readonly doc: Text;
  private readonly root: SyntaxNode;
  private readonly context: RenderContext;
  private readonly inlineRenderer: InlineRenderer;

  constructor(doc: Text, context: RenderContext) {
    this.doc = doc;
    this.root = markdownSupport.language.parser.parse(doc.toString()).topNode;
    this.context = context;
    this.inlineRenderer = new InlineRenderer(doc, this.root, context);
  }

  renderBlocks(parent = this.root): HTMLElement[] {
    return listChildren(parent).flatMap(node => this.renderBlock(node) ?? []);
  }

  private renderBlock(node: SyntaxNode): HTMLElement | null {
    if (isNestedTooDeeply(node)) {
      return this.renderSource(node);
    }
    if (/Heading\d$/.test(node.name)) {
      return this.renderText(`h${node.name.slice(-1)}`, node);
    }
    switch (node.name) {
      case 'Paragraph':
        return this.renderText('p', node);
      case 'Blockquote':
        return createElement('blockquote', {}, this.renderBlocks(node));
      case 'BulletList':
        return createElement('ul', {}, this.renderBlocks(node));
      case 'OrderedList':
        return createElement(
          'ol',
          { start: String(parseInt(readRange(this.doc, node), 10)) },
          this.renderBlocks(node),
        );
      case 'ListItem':
        return createElement(
          'li',
          node.getChild('Task') ? { class: 'task-item' } : {},
          this.renderBlocks(node),
        );
      case 'Task':
        return this.renderTask(node);
      case 'FencedCode':
      case 'CodeBlock':
        return createElement(
          'pre',
          {},
          node.getChildren('CodeText').map(text => readRange(this.doc, text)),
        );
      case 'Table':
        return this.renderTable(node);
      case 'HorizontalRule':
        return createElement('hr');
      case 'LinkReference':
        // A one-word footnote has the form of a link definition.
        return readRange(this.doc, node).startsWith('[^')
          ? this.renderSource(node)
          : null;
      default:
        return null;
    }
  }

  private renderSource(node: SyntaxNode): HTMLElement {
    return createElement('p', {}, [readRange(this.doc, node)]);
  }

  private renderText(
    tagName: string,
    node: SyntaxNode | undefined,
  ): HTMLElement {
    return createElement(
      tagName,
      { dir: 'auto' },
      node && this.inlineRenderer.renderContent(node),
    );
  }

  private renderTask(node: SyntaxNode): HTMLElement {
    const checkbox = createCheckbox(readRange(this.doc, node), this.context);
    checkbox.dataset.markerOffset = String(node.from);
    return createElement('p', { class: 'task' }, [
      checkbox,
      this.renderText('span', node),
    ]);
  }

  private renderTable(table: SyntaxNode): HTMLElement {
    const alignments = listAlignments(this.doc, table);
    const rows = [
      ...table.getChildren('TableHeader'),
      ...table.getChildren('TableRow'),
    ].map(row => {
      const cells = listCells(row);
      return createElement(
        'tr',
        {},
        alignments.map((alignment, index) => {
          const cell = this.renderText(
            row.name === 'TableHeader' ? 'th' : 'td',
            cells[index],
          );
          cell.style.textAlign = alignment;
          cell.dataset.endOffset = String(findCellEnd(row, index));
          return cell;
        }),
      );
    });
    return createElement('div', { class: 'table-scroller' }, [
      createElement('table', {}, rows),
    ]);
  }
}
