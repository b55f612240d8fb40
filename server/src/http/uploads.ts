import {ApiError} from './apiError';
import type {Exchange} from './app';

const UPLOADS_PER_USER = 2;
/** Reading a body takes several times its size. This is the largest upload, or 800 app photos. */
const BYTES_PER_NODE = 40 * 1024 * 1024;

/** Bounds the uploads in hand, for each user and for the node, before their bodies are read. */
export class Uploads {
  private readonly countOf = new Map<string, number>();
  private bytes = 0;

  /** Returns the function that frees the upload's place. */
  admit(exchange: Exchange, userId: string, maxBytes: number): () => void {
    const bytes = Math.min(Number(exchange.req.header('content-length')) || maxBytes, maxBytes);
    const isOwnFault = this.countOf.get(userId) === UPLOADS_PER_USER;
    if (isOwnFault || this.bytes + bytes > BYTES_PER_NODE) {
      exchange.header('Retry-After', '5');
      throw isOwnFault
        ? new ApiError(429, 'rate_limited', 'Wait for your last upload to finish.')
        : new ApiError(503, 'unavailable', 'The server is busy with uploads. Try again shortly.');
    }
    this.count(userId, 1, bytes);
    return () => this.count(userId, -1, -bytes);
  }

  private count(userId: string, uploads: number, bytes: number): void {
    const count = (this.countOf.get(userId) ?? 0) + uploads;
    if (count > 0) this.countOf.set(userId, count);
    else this.countOf.delete(userId);
    this.bytes += bytes;
  }
}
