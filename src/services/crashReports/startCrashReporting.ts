import type { AccountState } from '../../models/account';
import type { CrashReporter } from '../../platform/CrashReporter';
import type { AccountService } from '../account/AccountService';
import type { AutomationService } from '../automations/AutomationService';

/** Reports only while the user is signed in, because the app makes no network call without an account. */
export function startCrashReporting(
  crashReporter: CrashReporter,
  accountService: AccountService,
  automationService: AutomationService,
): void {
  function applyAccountState({ status }: AccountState): void {
    crashReporter.setEnabled(status === 'signedIn');
  }

  applyAccountState(accountService.getState());
  accountService.subscribeToState(applyAccountState);
  automationService.subscribeToStepFailures(report =>
    crashReporter.reportStepFailure(report),
  );
}
