import type {ServerEvent} from '@jobsite/core/protocol';

/** One socket message. It is encoded once, however many are sent it. */
export interface Frame {
  readonly data: string | Uint8Array;
}

export const eventFrame = (event: ServerEvent): Frame => ({data: JSON.stringify(event)});

export const binaryFrame = (data: Uint8Array): Frame => ({data});
