import type { Quota } from '@astrology/contract/account';
import { featureNeededBy } from '@astrology/contract/attachment';
import type { ChatEvent, ChatRequest } from '@astrology/contract/chat';
import { referralFor } from '@astrology/guide/safety';
import type { FastifyBaseLogger } from 'fastify';
import { requireFeature, type Caller } from '../auth/guard';
import { refundMessage, spendMessage } from '../billing/quota';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import type { LanguageModel } from '../model/languageModel';
import { RecordRepository } from '../records/RecordRepository';
import { LiveReply } from './LiveReply';
import { Transcript, storedExchange, type OwnRecords } from './Transcript';
import { writeAnswer } from './writeAnswer';

const REPLIES_AT_ONCE = 20;
const SHUTDOWN = new Error('The server is shutting down');

interface Job {
  user: Caller;
  request: ChatRequest;
  transcript: Transcript;
  live: LiveReply;
  stopper: AbortController;
}

/** The device has checked already. The server does not rely on that, and a crisis seen by either side wins. */
function checkedForSafety(request: ChatRequest): ChatRequest {
  const { turn, text } = request;
  const referral = turn.referral === 'crisis' ? 'crisis' : (referralFor(text) ?? turn.referral);
  return { ...request, turn: { ...turn, referral } };
}

const keyOf = (user: Caller, questionId: string): string => `${user.id}/${questionId}`;

/** Takes each question through safety, quota, writing and storing, once, however often it is sent. */
export class Guide {
  private readonly running = new Map<string, Job & { admitted: Promise<unknown>; ended: Promise<void> }>();

  constructor(
    private readonly context: ServerContext,
    private readonly model: LanguageModel | null,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Rejects with the reason if the question is refused. */
  async ask(user: Caller, request: ChatRequest): Promise<LiveReply> {
    const key = keyOf(user, request.id);
    let running = this.running.get(key);
    if (!running) {
      const job = this.jobFor(user, checkedForSafety(request));
      const admitted = this.admit(job);
      const ended = admitted
        .then(async ({ repeated, quota }) => job.live.publish(repeated ?? (await this.answer(job, quota))))
        .catch(() => job.live.publish({ type: 'failed' }))
        .finally(() => this.running.delete(key));
      running = { ...job, admitted, ended };
      this.running.set(key, running);
    }
    await running.admitted;
    return running.live;
  }

  /** The reply under way or already stored. It never starts one. */
  async find(user: Caller, questionId: string): Promise<LiveReply> {
    const running = this.running.get(keyOf(user, questionId));
    if (running) return running.live;
    const stored = await storedExchange(this.recordsOf(user), questionId);
    if (!stored) throw new ApiError('notFound', 'That question has no reply');
    const live = new LiveReply();
    live.publish({ type: 'done', ...stored });
    return live;
  }

  stop(user: Caller, questionId: string): void {
    this.running.get(keyOf(user, questionId))?.stopper.abort();
  }

  /** Fails the replies under way, so that their quota is given back before the database closes. */
  async close(): Promise<void> {
    const jobs = [...this.running.values()];
    for (const { stopper } of jobs) stopper.abort(SHUTDOWN);
    await Promise.all(jobs.map(({ ended }) => ended));
  }

  private recordsOf(user: Caller): OwnRecords {
    return new RecordRepository(this.context.db).of(user.id);
  }

  private jobFor(user: Caller, request: ChatRequest): Job {
    if ([...this.running.values()].filter((job) => job.user.id === user.id).length >= REPLIES_AT_ONCE) {
      throw new ApiError('rateLimited', `At most ${REPLIES_AT_ONCE} replies can be written at once`);
    }
    const transcript = new Transcript(this.recordsOf(user), request, this.context.now);
    return { user, request, transcript, live: new LiveReply(), stopper: new AbortController() };
  }

  private async admit({ user, request, transcript }: Job): Promise<{ repeated?: ChatEvent; quota?: Quota }> {
    const stored = await storedExchange(this.recordsOf(user), request.id);
    if (stored) return { repeated: { type: 'done', ...stored } };
    await transcript.requireRecords();
    if (request.turn.referral === 'crisis') return {};
    const feature = featureNeededBy(request.attachment);
    if (feature) requireFeature(user, feature);
    return { quota: await spendMessage(this.context, user) };
  }

  private async answer({ user, request, transcript, live, stopper }: Job, quota?: Quota): Promise<ChatEvent> {
    try {
      const written = await writeAnswer(request, await transcript.past(), {
        model: this.model,
        log: this.log,
        signal: stopper.signal,
        onText: (text) => live.publish({ type: 'chunk', text }),
      });
      const exchange = written.text && stopper.signal.reason !== SHUTDOWN && (await transcript.keep(written));
      if (exchange) return { type: 'done', ...exchange, quota };
    } catch (err) {
      this.log.error({ err }, 'A reply failed');
    }
    return { type: 'failed', quota: quota && (await refundMessage(this.context, user, quota)) };
  }
}
