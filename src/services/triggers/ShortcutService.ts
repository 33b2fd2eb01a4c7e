import type { Automation } from '../../models/automations/automation';
import type { DeepLink } from '../../models/deepLinks';
import { UserFacingError } from '../../models/errors';
import type { Platform } from '../../platform/Platform';
import type { AutomationService } from '../automations/AutomationService';
import { InstallationToken } from './InstallationToken';

/** The links that run automations. Any app or web page can open one, so each carries a secret. */
export class ShortcutService {
  private readonly secret: InstallationToken;

  constructor(
    private readonly automationService: AutomationService,
    platform: Platform,
  ) {
    this.secret = new InstallationToken(platform, 'shortcutSecret');
  }

  async createLink(automationId: string): Promise<string> {
    const secret = await this.secret.getValue();
    return `asterism://run?automation=${automationId}&secret=${secret}`;
  }

  /** Invalidates every link that this installation has created. */
  async resetSecret(): Promise<void> {
    await this.secret.renewValue();
  }

  /** Resolves to null for a wrong or missing secret. Rejects if the automation takes no links. */
  async resolveLink({ parameters }: DeepLink): Promise<Automation | null> {
    if (parameters.get('secret') !== (await this.secret.getValue())) {
      return null;
    }
    const automationId = parameters.get('automation');
    const automations = await this.automationService.listAutomations();
    const automation = automations.find(({ id }) => id === automationId);
    if (automation?.trigger.kind !== 'shortcut') {
      throw new UserFacingError(
        `Automation takes no links: triggerKind=${automation?.trigger.kind}`,
        automation ? 'shortcuts.wrongTrigger' : 'shortcuts.missingAutomation',
      );
    }
    return automation;
  }
}
