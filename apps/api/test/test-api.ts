import supertest, { type Agent } from 'supertest';

import type { SmtpInbox } from '../dev/smtp-inbox.js';
import type { Repositories } from '../src/repositories/index.js';
import { type Session, sessionSchema } from '../src/schemas/accounts.js';
import type { ProfileInput } from '../src/schemas/community.js';
import { createUniqueEmail, insertMember, PASSWORD } from './members.js';

/** A session with a client that sends its bearer token. */
export interface TestSession extends Session {
  client: Agent;
}

export class TestApi {
  /** Sends no bearer token. */
  readonly client: Agent;

  constructor(
    private readonly baseUrl: string,
    private readonly repositories: Repositories,
    private readonly inbox: SmtpInbox,
  ) {
    this.client = supertest.agent(baseUrl);
  }

  async signUp(email: string = createUniqueEmail()): Promise<TestSession> {
    const response = await this.client.post('/auth/signup').send({ email, password: PASSWORD });
    return this.attachClient(sessionSchema.parse(response.body));
  }

  async signInWithPassword(email: string, password: string = PASSWORD): Promise<TestSession> {
    const response = await this.client.post('/auth/login').send({ email, password });
    return this.attachClient(sessionSchema.parse(response.body));
  }

  async requestCode(email: string): Promise<string> {
    await this.client.post('/auth/code').send({ email }).expect(204);
    const code = this.inbox.findLatestCode(email);
    if (code === undefined) throw new Error(`The inbox has no code for ${email}`);
    return code;
  }

  async signInWithCode(email: string, client: Agent = this.client): Promise<TestSession> {
    const code = await this.requestCode(email);
    const response = await client.post('/auth/verify').send({ email, code });
    return this.attachClient(sessionSchema.parse(response.body));
  }

  async createMember(profile?: Partial<ProfileInput>): Promise<TestSession> {
    return this.attachClient(await insertMember(this.repositories, profile));
  }

  createMembers(memberCount: number): Promise<TestSession[]> {
    return Promise.all(Array.from({ length: memberCount }, () => this.createMember()));
  }

  attachClient(session: Session): TestSession {
    const client = supertest.agent(this.baseUrl).auth(session.token, { type: 'bearer' });
    return { ...session, client };
  }
}
