import {SECOND_MS} from '@jobsite/core/protocol';
import {
  type Person,
  type Report,
  type ReportOutcome,
  applyReport,
  applyRoutineFixes,
  channelOf,
  settle,
  withLaterFixes,
} from '@jobsite/core/rules';

import type {ChangePerson} from '../membership/applyRules';
import type {Context} from '../rooms/context';
import {roomChannel, userChannel} from '../rooms/events';
import type {OnlineUser} from '../rooms/onlineUsers';
import {FixWriter} from './fixWriter';
import {pinMover} from './pins';

const MOST_UNSTORED_FIXES = 100;

/** Fixes that changed something lasting, which is not yet stored. */
interface Unstored {
  report: Report;
  /** The person as they will be once it is. */
  foreseen: Person;
  isStoring: boolean;
  /** The job that has been told to stop sending to them meanwhile. */
  suspendedOn: string | null;
}

/**
 * Runs each fix through the rules in memory. Nearly all raise no event, and are only written
 * behind. The rest are run again in a transaction.
 */
export class FixIntake {
  readonly writer: FixWriter;
  private readonly movePin: (person: Person) => void;
  private readonly unstored = new Map<OnlineUser, Unstored>();

  constructor(
    private readonly context: Context,
    private readonly changePerson: ChangePerson,
  ) {
    this.writer = new FixWriter(context);
    this.movePin = pinMover(context);
    context.every(SECOND_MS, 'unstored fixes', () => {
      for (const [user, unstored] of this.unstored) {
        this.suspendIfGone(user, unstored);
        void this.store(user, unstored);
      }
    });
  }

  /** Resolves once the fixes are stored and in force. */
  async fromRequest(userId: string, report: Report): Promise<void> {
    const {readAccount, users, pubsub, fences, clock} = this.context;
    const stored = (await readAccount(userId)).person;
    const person = withLaterFixes(stored, users.get(userId)?.account.person.presence ?? null);
    const outcome = applyReport(person, report, fences.worldAt(clock.now()));
    if (outcome.person.events.length > 0) await this.commit(person, report);
    else {
      this.keep(outcome);
      await pubsub.publish(userChannel(userId), {presence: outcome.person.presence});
    }
    await this.writer.flush();
  }

  fromSocket(user: OnlineUser, report: Report): void {
    const {fences, clock} = this.context;
    const earlier = this.unstored.get(user);
    const before = earlier?.foreseen ?? user.account.person;
    const world = fences.worldAt(clock.now());
    const outcome = applyRoutineFixes(before, report, world) ?? applyReport(before, report, world);
    const {person} = outcome;
    if (!earlier && person.events.length === 0) {
      user.account = {...user.account, person};
      return this.keep(outcome);
    }

    const fixes = [...(earlier?.report.fixes ?? []), ...report.fixes].slice(-MOST_UNSTORED_FIXES);
    const latest = {report: {...report, fixes}, foreseen: {...person, events: []}};
    if (earlier) return void Object.assign(earlier, latest);
    const unstored = {...latest, isStoring: false, suspendedOn: null};
    this.unstored.set(user, unstored);
    void this.store(user, unstored);
  }

  private keep(outcome: ReportOutcome): void {
    this.writer.add(outcome);
    this.movePin(outcome.person);
  }

  private async commit(lastKnown: Person, report: Report): Promise<void> {
    let outcome!: ReportOutcome;
    const stored = await this.changePerson(lastKnown, (person, world) => {
      outcome = applyReport(person, report, world);
      return outcome.person;
    });
    if (stored) this.keep(outcome);
  }

  private async store(user: OnlineUser, unstored: Unstored): Promise<void> {
    if (unstored.isStoring) return;
    const {report} = unstored;
    unstored.isStoring = true;
    try {
      await this.commit(user.account.person, report);
    } catch (err) {
      this.context.log.debug({err}, 'fixes wait for the database');
      return void (unstored.isStoring = false);
    }
    this.unstored.delete(user);
    this.suspend(user, unstored, null);
    const fixes = unstored.report.fixes.filter(fix => !report.fixes.includes(fix));
    if (fixes.length > 0) this.fromSocket(user, {...unstored.report, fixes});
  }

  /** Nobody is admitted without the database, but someone who has walked out must stop hearing. */
  private suspendIfGone(user: OnlineUser, unstored: Unstored): void {
    const {fences, clock} = this.context;
    unstored.foreseen = settle(unstored.foreseen, fences.worldAt(clock.now()));
    const jobId = channelOf(user.account.person)?.jobId;
    this.suspend(
      user,
      unstored,
      jobId && jobId !== channelOf(unstored.foreseen)?.jobId ? jobId : null,
    );
  }

  private suspend({id: userId}: OnlineUser, unstored: Unstored, jobId: string | null): void {
    const told = jobId ?? unstored.suspendedOn;
    unstored.suspendedOn = jobId;
    if (!told) return;
    void this.context.pubsub.publish(roomChannel(told), {
      type: 'Suspended',
      userId,
      isSuspended: jobId !== null,
    });
  }
}
