import {randomUUID} from 'node:crypto';
import type {Logger} from 'pino';

import type {Broker} from './broker';

/** A channel's name, which knows the type of its messages. They are JSON, and never changed. */
export type Channel<Message> = string & {readonly message?: Message};

interface Asking<Question, Answer> {
  question: Question;
  askId: number;
  replyTo: Channel<{askId: number; answer: Answer}>;
}
export type QuestionChannel<Question, Answer> = Channel<Asking<Question, Answer>>;

/** A node that is frozen must not hold up the one that asks. */
const ANSWER_MS = 1000;

/** Typed channels between the nodes, this one included. A channel has one listener on each node. */
export class PubSub {
  readonly nodeId = randomUUID();
  private readonly listeners = new Map<string, (message: never) => void>();
  private readonly asks = new Map<number, (answer: never) => void>();
  private readonly inbox: Asking<unknown, unknown>['replyTo'] = `node:${this.nodeId}`;
  private lastAskId = 0;

  constructor(
    private readonly broker: Broker,
    private readonly log: Logger,
  ) {
    broker.on('message', (channel, message) => this.deliver(channel, message));
  }

  open(): Promise<void> {
    return this.subscribe(this.inbox, ({askId, answer}) => this.asks.get(askId)?.(answer as never));
  }

  subscribe<Message>(
    channel: Channel<Message>,
    listener: (message: Message) => void,
  ): Promise<void> {
    this.listeners.set(channel, listener);
    return this.broker.subscribe(channel);
  }

  unsubscribe(channel: string): void {
    this.listeners.delete(channel);
    this.broker.unsubscribe(channel);
  }

  /** Tells this node's listener alone. */
  deliver<Message>(channel: Channel<Message>, message: NoInfer<Message>): void {
    try {
      this.listeners.get(channel)?.(message as never);
    } catch (err) {
      this.log.error({err}, 'a listener failed');
    }
  }

  /** Tells this node at once, and resolves to whether the others could be told. */
  publish<Message>(channel: Channel<Message>, message: NoInfer<Message>): Promise<boolean> {
    // Sent first, so that it goes ahead of whatever this node's listener publishes in turn.
    const sent = this.tellOthers(channel, message);
    this.deliver(channel, message);
    return sent;
  }

  tellOthers<Message>(channel: Channel<Message>, message: NoInfer<Message>): Promise<boolean> {
    return this.broker.publish(channel, message).then(
      () => true,
      () => false,
    );
  }

  answer<Question, Answer>(
    channel: QuestionChannel<Question, Answer>,
    answerTo: (question: Question) => NoInfer<Answer>,
  ): Promise<void> {
    return this.subscribe(channel, ({question, askId, replyTo}) => {
      void this.tellOthers(replyTo, {askId, answer: answerTo(question)});
    });
  }

  /** The other nodes' answers, as far as they come in time. */
  async ask<Question, Answer>(
    channel: QuestionChannel<Question, Answer>,
    question: NoInfer<Question>,
  ): Promise<Answer[]> {
    const askId = ++this.lastAskId;
    const answers: Answer[] = [];
    const all = Promise.withResolvers<void>();
    const timer = setTimeout(all.resolve, ANSWER_MS);
    let askedCount = Infinity;
    this.asks.set(askId, answer => answers.push(answer) >= askedCount && all.resolve());
    const asking = {question, askId, replyTo: this.inbox};
    askedCount = await this.broker.publish(channel, asking).catch(() => 0);
    if (answers.length < askedCount) await all.promise;
    clearTimeout(timer);
    this.asks.delete(askId);
    return answers;
  }
}
