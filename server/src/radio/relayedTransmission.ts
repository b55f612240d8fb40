import {type ServerEventOf, receiptSpreadMs} from '@jobsite/core/protocol';

import {iso} from '../http/paging';
import type {ChannelMember} from '../rooms/room';
import type {Connection} from '../socket/connection';
import {type Frame, eventFrame} from '../socket/frames';
import {FanOut} from './fanOut';
import {type Recording, type TransmissionHeader, packAudio} from './messages';
import type {VoiceLoad} from './voiceLoad';

let lastStream = 0;

/** One transmission as this node delivers it. Its audio is held in memory only. */
export class RelayedTransmission {
  readonly fanOut: FanOut<Connection>;
  /** The sockets that were told who is talking, and hear nothing. */
  readonly bystanders = new Set<Connection>();
  /** Recipients who were muted or left the channel, and may hear no more of it. */
  readonly droppedIds = new Set<string>();
  readonly heardIds = new Set<string>();
  toldHeardCount = 0;
  end: Recording['end'] = null;
  private readonly stream = (lastStream = (lastStream + 1) & 0xffff);
  private readonly recipientSlots: Set<number>;

  constructor(
    readonly header: TransmissionHeader,
    load: VoiceLoad,
  ) {
    this.fanOut = new FanOut(this.stream, load);
    this.recipientSlots = new Set(header.recipientSlots);
  }

  get packetCount(): number {
    return this.fanOut.packetCount;
  }

  get recording(): Recording {
    return {header: this.header, audio: packAudio(this.fanOut.packets), end: this.end};
  }

  add(packets: Uint8Array[]): void {
    if (!this.end && packets.length > 0) this.fanOut.add(packets);
  }

  isFor(member: ChannelMember | undefined): boolean {
    return (
      !!member &&
      this.recipientSlots.has(member.slot) &&
      !member.mutedByForeman &&
      !this.droppedIds.has(member.userId)
    );
  }

  takesFloorOf(member: ChannelMember | undefined): boolean {
    return !!member && this.header.floorSiteIds.includes(member.siteId);
  }

  /** The `heard` cursor of someone who has been sent this many of its packets. */
  cursorAfter(sentCount = 0): string | undefined {
    return sentCount > 0 ? `${this.header.id}:${sentCount - 1}` : undefined;
  }

  listenerFrame(replayed?: true): Frame {
    const {stream, header, end} = this;
    return this.talkerFrame({
      stream,
      startedAt: iso(header.startedAt),
      replayed,
      ...(end && {missed: true}),
    });
  }

  bystanderFrame(): Frame {
    return this.talkerFrame({});
  }

  /** Only a listener who was sent all of it gets the reason, and so may say that they heard it. */
  endFrame(audience: 'sent_all' | 'other'): Frame {
    if (audience === 'other') return this.talkerFrame({speaker: null});
    const receiptWithinMs = receiptSpreadMs(this.recipientSlots.size) || undefined;
    return this.talkerFrame({speaker: null, endReason: this.end!.reason, receiptWithinMs});
  }

  /** A node that lost touch with the speaker's cannot tell how much more was said. */
  listenerEndFrame(): Frame {
    return this.endFrame(this.end!.reason === 'unavailable' ? 'other' : 'sent_all');
  }

  private talkerFrame(fields: Partial<ServerEventOf<'talker'>>): Frame {
    const {id: transmissionId, siteId, speaker, targetKind} = this.header;
    return eventFrame({
      type: 'talker',
      siteId,
      speaker,
      transmissionId,
      targetKind,
      stream: null,
      ...fields,
    });
  }
}
