import { z } from 'zod';
import { ApiError } from '../../api/ApiError';
import type { Session } from '../../api/HttpClient';
import type { SignInResult } from '../../api/types';
import {
  accountPreference,
  type AccountState,
  type AccountStatus,
  type StoredAccount,
} from '../../models/account';
import { ObservableValue } from '../../models/ObservableValue';
import { lastSyncedAtPreference } from '../../models/sync';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import type { AssetService } from '../assets/AssetService';
import type { EditingService } from '../editing/EditingService';
import type { DataStore } from '../objects/DataStore';
import type { DeviceIdentity } from '../sync/DeviceIdentity';
import { resetSyncState } from '../sync/pushResults';
import { isDifferentAccount, transferOwnership } from './ownership';
import { SecureItem } from './SecureItem';
import { SignInFlow, type SignInFlowDependencies } from './SignInFlow';

const storedSessionSchema = z.object({ token: z.string(), userId: z.string() });

interface AccountServiceDependencies extends SignInFlowDependencies {
  assetService: AssetService;
  dataStore: DataStore;
  deviceIdentity: DeviceIdentity;
  editingService: EditingService;
}

/** The session, and the account that owns this device's data. Expected failures are `UserFacingError`s. */
export class AccountService {
  private readonly signInFlow: SignInFlow;
  private readonly storedSession: SecureItem<
    z.infer<typeof storedSessionSchema>
  >;
  private account = accountPreference.defaultValue;
  private unconfirmedSignIn: SignInResult | null = null;
  private readonly token = new ObservableValue<string | null>(null);
  private readonly state = new ObservableValue<AccountState>({
    status: this.account.status,
    email: null,
    pendingEmail: null,
    switchEmail: null,
  });

  readonly getState = this.state.getValue;
  readonly subscribeToState = this.state.subscribeToValue;
  readonly subscribeToSession: (listener: () => void) => () => void =
    this.token.subscribeToValue;

  constructor(private readonly dependencies: AccountServiceDependencies) {
    this.signInFlow = new SignInFlow(dependencies);
    this.storedSession = new SecureItem(
      dependencies.secureStorage,
      'session',
      storedSessionSchema,
    );
  }

  /**
   * Called once, at start-up. The keychain and the database can disagree after
   * a reinstall or a restore, so a token counts only for the database's own account.
   */
  async loadState(): Promise<void> {
    this.account = await this.dependencies.dataStore.runRead(sql =>
      new PreferenceRepository(sql).getValue(accountPreference),
    );
    const { status, owner } = this.account;
    const session = await this.storedSession.readValue();
    if (status === 'signedIn' && session && session.userId === owner?.id) {
      this.token.setValue(session.token);
    } else if (status === 'signedIn') {
      await this.endSession('expired');
    } else if (session !== null) {
      await this.storedSession.writeValue(null);
    }
    await this.signInFlow.loadRequest();
    this.publishState();
  }

  /** Null unless signed in. A request that gets a 401 with this session ends it. */
  getSession(): Session | null {
    const token = this.token.getValue();
    return token === null ? null : this.createSession(token);
  }

  /** Call it again to resend. Only the newest e-mail then works. */
  async requestCode(email: string): Promise<void> {
    await this.signInFlow.requestCode(email);
    this.publishState();
  }

  /** Signs in, or sets `switchEmail` when the data belongs to a different account. */
  async verifyCode(code: string): Promise<void> {
    await this.acceptSignIn(await this.signInFlow.verifyCode(code));
  }

  /** Like `verifyCode`, with the token of the e-mailed link. */
  async verifyLink(linkToken: string): Promise<void> {
    await this.acceptSignIn(await this.signInFlow.verifyLink(linkToken));
  }

  /** Erases the previous account's data from this device, and signs in as `switchEmail`. */
  async confirmAccountSwitch(): Promise<void> {
    if (this.unconfirmedSignIn === null) {
      throw new Error('No account switch is pending: switchEmail=null');
    }
    // An editor under the sign-in screen saves when it closes, which would be in the new account.
    this.dependencies.editingService.discardPendingWrites();
    // If the erased account returns, this device has no longer seen its own earlier writes.
    const { dataStore, deviceIdentity } = this.dependencies;
    dataStore.setDeviceId(await deviceIdentity.renewDeviceId());
    await this.startSession(this.unconfirmedSignIn);
    await this.dependencies.assetService.deleteUnusedAssets();
  }

  /** Abandons the pending code or account switch. */
  async cancelSignIn(): Promise<void> {
    this.revokeToken(this.unconfirmedSignIn?.token ?? null);
    this.unconfirmedSignIn = null;
    await this.signInFlow.deleteRequest();
    this.publishState();
  }

  async skipSignIn(): Promise<void> {
    await this.cancelSignIn();
    if (this.account.status !== 'signedIn') {
      await this.endSession('skipped');
    }
  }

  /** Works offline. The data stays, and its unsent edits upload at the owner's next sign-in. */
  async signOut(): Promise<void> {
    const token = this.token.getValue();
    await this.endSession('signedOut');
    this.revokeToken(token);
  }

  /** Erases the account on the server. The data on this device stays, and counts as unsynced. */
  async deleteAccount(): Promise<void> {
    const session = this.getSession();
    if (session === null) {
      throw new ApiError('unauthorized');
    }
    await this.dependencies.apiClient.deleteUser(session);
    await this.endSession('signedOut');
    await this.dependencies.dataStore.runWrite(resetSyncState);
  }

  private createSession(token: string): Session {
    return {
      token,
      onUnauthorized: async () => {
        if (token === this.token.getValue()) {
          await this.endSession('expired');
        }
      },
    };
  }

  /** A failure is ignored: this device no longer holds the token, and it expires on the server. */
  private revokeToken(token: string | null): void {
    if (token !== null) {
      this.dependencies.apiClient
        .deleteSession(this.createSession(token))
        .catch(() => undefined);
    }
  }

  private async acceptSignIn(signIn: SignInResult): Promise<void> {
    await this.signInFlow.deleteRequest();
    if (isDifferentAccount(this.account.owner, signIn.user)) {
      this.unconfirmedSignIn = signIn;
      this.publishState();
    } else {
      await this.startSession(signIn);
    }
  }

  private async startSession({ token, user }: SignInResult): Promise<void> {
    // No run of an earlier session may read or write once the owner has changed.
    this.token.setValue(null);
    const account: StoredAccount = {
      status: 'signedIn',
      owner: { id: user.id, email: user.email },
    };
    await this.storedSession.writeValue({ token, userId: user.id });
    await this.dependencies.dataStore.runWrite(async transaction => {
      await transferOwnership(transaction, this.account.owner, user);
      await transaction.savePreference(accountPreference, account);
    });
    this.account = account;
    this.unconfirmedSignIn = null;
    this.token.setValue(token);
    this.publishState();
  }

  private async endSession(
    status: Exclude<AccountStatus, 'signedIn'>,
  ): Promise<void> {
    this.token.setValue(null);
    this.account = { ...this.account, status };
    this.publishState();
    await this.storedSession.writeValue(null);
    await this.dependencies.dataStore.runWrite(async transaction => {
      await transaction.savePreference(accountPreference, this.account);
      if (status !== 'expired') {
        await transaction.savePreference(lastSyncedAtPreference, null);
      }
    });
  }

  private publishState(): void {
    this.state.setValue({
      status: this.account.status,
      email: this.account.owner?.email ?? null,
      pendingEmail: this.signInFlow.getPendingEmail(),
      switchEmail: this.unconfirmedSignIn?.user.email ?? null,
    });
  }
}
