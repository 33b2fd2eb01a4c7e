import { captureConsoleIntegration } from '@sentry/core';
import * as Sentry from '@sentry/react-native';
import type { StepFailureReport } from '../../models/automations/runs';
import type { CrashReporter } from '../CrashReporter';
import { sanitizeEvent } from './sanitizeEvent';

const PRIVACY_OPTIONS: Sentry.ReactNativeOptions = {
  // Breadcrumbs hold console output and URLs, and a URL can hold a topic name.
  beforeBreadcrumb: () => null,
  enableAutoBreadcrumbTracking: false,
  enableLogs: false,
  enableNetworkBreadcrumbs: false,
  enableUserInteractionBreadcrumbs: false,
  maxBreadcrumbs: 0,
  // Events of the native SDKs bypass `beforeSend`, so their messages cannot be removed.
  enableAppHangTracking: false,
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableWatchdogTerminationTracking: false,
  // These send requests even when nothing has failed.
  enableAutoSessionTracking: false,
  sendClientReports: false,
};

export class SentryCrashReporter implements CrashReporter {
  private isEnabled = false;

  constructor(private readonly dsn: string) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    if (isEnabled) {
      this.startClient();
    } else {
      Sentry.close().catch(error =>
        console.warn('Closing the Sentry client failed', error),
      );
    }
  }

  reportStepFailure({ stepKind, errorType }: StepFailureReport): void {
    Sentry.captureEvent({
      level: 'warning',
      exception: { values: [{ type: errorType, value: 'Step failed' }] },
      fingerprint: [stepKind, errorType],
      tags: { stepKind },
    });
  }

  private startClient(): void {
    Sentry.init({
      ...PRIVACY_OPTIONS,
      dsn: this.dsn,
      // React Native passes each render error to `console.error`, and the app
      // does the same with each unexpected error that it catches.
      integrations: [captureConsoleIntegration({ levels: ['error'] })],
      // The client accepts events until `Sentry.close` has finished.
      beforeSend: event => (this.isEnabled ? sanitizeEvent(event) : null),
    });
  }
}
