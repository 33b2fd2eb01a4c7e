import { randomUUID } from 'node:crypto';
import type { Socket } from '../../src/platform/ServerConnection';
import { HttpError } from './HttpError';
import { MemoryAccount } from './MemoryAccount';
import { PurchaseStore } from './PurchaseStore';
import type { Switches } from './schemas';
import { SignInStore, type SignInMail } from './SignInStore';

const UPDATE_MESSAGE = JSON.stringify({ type: 'sync' });

/** The state of the in-memory server. `routes.ts` maps requests onto it. */
export class MemoryServer {
  readonly purchaseStore = new PurchaseStore();
  readonly signInStore: SignInStore;

  private switches: Switches = {
    delayMs: 0,
    isOffline: false,
    refusalStatus: null,
  };
  private readonly accountsByEmail = new Map<string, MemoryAccount>();
  private readonly emailsByToken = new Map<string, string>();
  private readonly tokensBySocket = new Map<Socket, string>();

  constructor(onMail?: (mail: SignInMail) => void) {
    this.signInStore = new SignInStore(onMail);
  }

  getSwitches(): Switches {
    return this.switches;
  }

  setSwitches(update: Partial<Switches>): void {
    this.switches = { ...this.switches, ...update };
    this.closeInvalidSockets();
  }

  getOrCreateAccount(email: string): MemoryAccount {
    const account =
      this.accountsByEmail.get(email) ??
      new MemoryAccount(email, () => this.notifySockets(email));
    this.accountsByEmail.set(email, account);
    return account;
  }

  deleteAccount(email: string): void {
    this.purchaseStore.deletePurchases(this.getOrCreateAccount(email).user.id);
    this.accountsByEmail.delete(email);
    for (const [token, sessionEmail] of this.emailsByToken) {
      if (sessionEmail === email) {
        this.deleteSession(token);
      }
    }
  }

  /** Returns the session's token. */
  createSession(email: string): string {
    const token = randomUUID();
    this.emailsByToken.set(token, email);
    return token;
  }

  deleteSession(token: string): void {
    this.emailsByToken.delete(token);
    this.closeInvalidSockets();
  }

  authenticateToken(token: string): MemoryAccount {
    const email = this.emailsByToken.get(token);
    if (email === undefined) {
      throw new HttpError(401, 'unauthorized');
    }
    return this.getOrCreateAccount(email);
  }

  subscribeSocket(socket: Socket, token: string): void {
    this.tokensBySocket.set(socket, token);
    this.closeInvalidSockets();
    if (this.tokensBySocket.has(socket)) {
      socket.send(UPDATE_MESSAGE);
    }
  }

  unsubscribeSocket(socket: Socket): void {
    this.tokensBySocket.delete(socket);
  }

  notifySockets(email: string): void {
    for (const [socket, token] of this.tokensBySocket) {
      if (this.emailsByToken.get(token) === email) {
        socket.send(UPDATE_MESSAGE);
      }
    }
  }

  private closeInvalidSockets(): void {
    for (const [socket, token] of this.tokensBySocket) {
      if (this.switches.isOffline || !this.emailsByToken.has(token)) {
        this.unsubscribeSocket(socket);
        socket.close();
      }
    }
  }
}
