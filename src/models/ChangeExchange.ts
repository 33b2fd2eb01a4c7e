import { ChangeSet } from '@codemirror/state';
import * as z from 'zod';

export const changeMessageSchema = z.object({
  type: z.literal('change'),
  /** The result of `ChangeSet.toJSON`: lengths to retain, and lengths to replace with lines. */
  changes: z.array(z.union([z.number(), z.tuple([z.number()], z.string())])),
  /** How many of the other side's changes the sender had received. */
  receivedCount: z.number(),
});

export type ChangeMessage = z.infer<typeof changeMessageSchema>;

/**
 * One end of the connection between two copies of a text. Both ends edit
 * without waiting. Changes that cross in transit are transformed over each
 * other, so that the copies converge and neither change is lost.
 */
export class ChangeExchange {
  /** Where both ends insert at one offset, the page's text comes first. */
  private readonly insertsFirst: boolean;
  private unacknowledgedChanges: ChangeSet[] = [];
  private acknowledgedCount = 0;
  private receivedCount = 0;

  constructor(side: 'host' | 'page') {
    this.insertsFirst = side === 'page';
  }

  createMessage(changes: ChangeSet): ChangeMessage {
    this.unacknowledgedChanges.push(changes);
    return {
      type: 'change',
      changes: changes.toJSON(),
      receivedCount: this.receivedCount,
    };
  }

  /** Returns the changes to apply to this end's copy. */
  receiveMessage(message: ChangeMessage): ChangeSet {
    const crossedChanges = this.unacknowledgedChanges.slice(
      message.receivedCount - this.acknowledgedCount,
    );
    this.unacknowledgedChanges = [];
    this.acknowledgedCount = message.receivedCount;
    this.receivedCount += 1;

    let incoming = ChangeSet.fromJSON(message.changes);
    for (const outgoing of crossedChanges) {
      this.unacknowledgedChanges.push(
        outgoing.map(incoming, this.insertsFirst),
      );
      incoming = incoming.map(outgoing, !this.insertsFirst);
    }
    return incoming;
  }
}
