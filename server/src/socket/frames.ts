import type {ServerEvent} from '@jobsite/core/protocol';

/** One socket message. It is encoded once, however many are sent it. */
export interface Frame {
  readonly data: string | Uint8Array;
  readonly bytes: number;
}

const frameOf = (data: Frame['data']): Frame => ({data, bytes: Buffer.byteLength(data)});

export const eventFrame = (event: ServerEvent): Frame => frameOf(JSON.stringify(event));

export const binaryFrame = (data: Uint8Array): Frame => frameOf(data);
