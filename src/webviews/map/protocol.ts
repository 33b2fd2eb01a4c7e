import * as z from 'zod';
import { coordinatesSchema } from '../../models/coordinates';
import type { PageProtocol } from '../channel';

const pagePinSchema = coordinatesSchema.extend({
  id: z.string(),
  label: z.string(),
});

const hostMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('setPins'),
    pins: z.array(pagePinSchema),
    selectedPinId: z.string().nullable(),
    /** What a screen reader calls a pin without a label. */
    defaultName: z.string(),
  }),
  z.object({ type: z.literal('fitPins'), isAnimated: z.boolean() }),
  z.object({ type: z.literal('changeZoom'), delta: z.number() }),
]);

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pressMap'), coordinates: coordinatesSchema }),
  z.object({ type: z.literal('longPressMap'), coordinates: coordinatesSchema }),
  z.object({ type: z.literal('selectPin'), pinId: z.string() }),
  z.object({
    type: z.literal('movePin'),
    pinId: z.string(),
    coordinates: coordinatesSchema,
  }),
  z.object({ type: z.literal('moveView'), center: coordinatesSchema }),
]);

export type PagePin = z.infer<typeof pagePinSchema>;
export type HostMessage = z.infer<typeof hostMessageSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;

export const mapProtocol: PageProtocol<HostMessage, PageMessage> = {
  hostMessageSchema,
  pageMessageSchema,
};
