// A namespace import lets the page bundler drop the unused parts of zod.
import * as z from 'zod';

/** The messages of one page. Each side validates those that it receives. */
export interface PageProtocol<HostMessage, PageMessage> {
  hostMessageSchema: z.ZodType<HostMessage>;
  pageMessageSchema: z.ZodType<PageMessage>;
}

const pageThemeSchema = z.object({
  colorScheme: z.enum(['light', 'dark']),
  fontScale: z.number(),
  /** CSS custom properties, by name. */
  variables: z.record(z.string(), z.string()),
});

export type PageTheme = z.infer<typeof pageThemeSchema>;

export type HostEnvelope<Message> =
  | { kind: 'theme'; theme: PageTheme }
  | { kind: 'message'; message: Message };

export type PageEnvelope<Message> =
  | { kind: 'ready' }
  | { kind: 'message'; message: Message };

/** Logs an error and returns null when `json` is not a valid envelope. */
type EnvelopeParser<Envelope> = (json: string) => Envelope | null;

function createParser<Envelope>(
  schema: z.ZodType<Envelope>,
): EnvelopeParser<Envelope> {
  return json => {
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      // The parser's error is omitted, because it can quote the user's content.
      console.error(`Invalid web-view message: length=${json.length}`);
      return null;
    }
  };
}

export function createHostEnvelopeParser<Message>(
  message: z.ZodType<Message>,
): EnvelopeParser<HostEnvelope<Message>> {
  return createParser(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('theme'), theme: pageThemeSchema }),
      z.object({ kind: z.literal('message'), message }),
    ]),
  );
}

export function createPageEnvelopeParser<Message>(
  message: z.ZodType<Message>,
): EnvelopeParser<PageEnvelope<Message>> {
  return createParser(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('ready') }),
      z.object({ kind: z.literal('message'), message }),
    ]),
  );
}
