import {randomUUID} from 'node:crypto';
import {io} from 'socket.io-client';

/** A client of the public API. Paths are relative to `baseUrl`. */
export class ApiClient {
  constructor(baseUrl, token) {
    this.baseUrl = baseUrl;
    this.token = token;
  }

  /** Resolves with the `Response`, whatever its status. */
  sendRequest(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.baseUrl}${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${this.token}`,
        ...(isJson && {'Content-Type': 'application/json'}),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  async requestJson(method, path, body) {
    const response = await this.sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${this.baseUrl}${path} responded with ${response.status}: ${text}`,
      );
    }
    return text ? JSON.parse(text) : null;
  }

  get = path => this.requestJson('GET', path);
  post = (path, body = {}) => this.requestJson('POST', path, body);
  put = (path, body = {}) => this.requestJson('PUT', path, body);
  patch = (path, body) => this.requestJson('PATCH', path, body);
  delete = path => this.requestJson('DELETE', path);

  /** Posts `fields` with a new id. */
  create = (path, fields) => this.post(path, {id: randomUUID(), ...fields});
}

export function createFileForm(bytes, fileName) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), fileName);
  return form;
}

/** Signs in through the email-code flow and, if `profile` is given, saves it. */
export async function signIn({apiUrl, inbox}, {email, ...profile}) {
  const anonymous = new ApiClient(apiUrl);
  await anonymous.post('/auth/code', {email});
  const {token} = await anonymous.post('/auth/verify', {
    email,
    code: await inbox.takeSignInCode(email),
  });

  const account = new ApiClient(apiUrl, token);
  account.user = await account.patch('/me', profile);
  return account;
}

/** One user's membership in one event. Paths are relative to `/events/{eventId}`. */
export class MemberClient extends ApiClient {
  constructor(account, event) {
    super(`${account.baseUrl}/events/${event.id}`, account.token);
    Object.assign(this, {account, event, id: event.memberId});
  }

  static async createEvent(account, fields) {
    return new MemberClient(account, await account.create('/events', fields));
  }

  /** Invites the user of `account` with their account role, and has them accept. */
  async addMember(account) {
    const {inviteCode} = await this.create('/members', {
      email: account.user.email,
      role: account.user.role,
    });
    return new MemberClient(account, await account.post('/invitations/accept', {code: inviteCode}));
  }

  async uploadFile(bytes, fileName) {
    return (await this.account.post('/files', createFileForm(bytes, fileName))).fileKey;
  }

  async submitDocument(requestId, upload) {
    const submission = (await this.get('/submissions')).find(
      other => other.requestId === requestId,
    );
    return this.put(`/submissions/${submission.id}/upload`, upload);
  }

  /** Resolves with a socket that has joined the event's room. */
  async connectSocket(options) {
    const socket = io(this.account.baseUrl, {
      auth: {token: this.token},
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      ...options,
    });
    await new Promise((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    await socket.emitWithAck('event:join', {eventId: this.event.id});
    return socket;
  }

  /** Sends to the broadcast channel unless `fields` has a `recipientMemberId`. */
  async sendMessage(fields) {
    const target = fields.recipientMemberId
      ? {}
      : {conversationId: (await this.get('/conversations'))[0].id};
    const socket = await this.connectSocket();
    const {message, error} = await socket.emitWithAck('message:send', {
      id: randomUUID(),
      eventId: this.event.id,
      ...target,
      ...fields,
    });
    socket.disconnect();
    if (error) {
      throw new Error(`message:send was refused: ${error.message}`);
    }
    return message;
  }
}
