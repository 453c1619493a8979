import { randomUUID } from 'node:crypto';
import type { Session } from '@astrology/contract/account';
import type { AxiosAdapter } from 'axios';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { createApi } from '../../app/src/helpers/http/api';
import { asBearer } from '../../app/src/helpers/http/bearer';
import { failureOfResponse } from '../../app/src/helpers/http/failure';
import { openRecords, type AccountData } from '../../app/src/store/records/openRecords';
import { MemoryStorage } from './MemoryStorage';

type Send = () => Promise<{ statusCode: number; body: string }>;

/** Stands between a device and the server, and may drop, repeat or answer a request itself. */
export type Network = (send: Send) => ReturnType<Send>;
export const soundNetwork: Network = (send) => send();

/** The app's own sync core and HTTP client, run in Node against a real server. It syncs only when told to. */
export class SimulatedDevice {
  network = soundNetwork;
  newId: () => string = randomUUID;
  private opened: AccountData | undefined;

  constructor(
    private readonly server: FastifyInstance,
    private readonly session: Session,
    readonly storage = new MemoryStorage(),
  ) {}

  /** Starts the app, or restarts it: only what is in storage survives. */
  async start(): Promise<AccountData> {
    this.opened?.close();
    const { session, storage, newId } = this;
    const authorize = asBearer({ tokens: session, renew: () => Promise.resolve() }, () => 'Etc/UTC');
    const api = createApi({ baseUrl: '', authorize }, this.transport);
    this.opened = await openRecords({
      userId: session.user.id,
      api,
      storage,
      newId,
      onWork: () => undefined,
    });
    return this.opened;
  }

  private readonly transport: AxiosAdapter = async (config) => {
    const request = {
      method: config.method,
      url: config.url,
      query: config.params as unknown,
      payload: config.data as unknown,
      headers: config.headers.toJSON(),
    };
    const { statusCode: status, body } = await this.network(() =>
      this.server.inject(request as InjectOptions),
    );
    if (status >= 300) throw failureOfResponse(status, body);
    return { status, statusText: '', headers: {}, config, data: body };
  };
}
