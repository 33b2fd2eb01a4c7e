import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import type { SignInMail } from '../../../memoryServer/SignInStore';
import type { PreviewHandle } from '../../PreviewHandle';
import { PanelRow } from '../PanelRow';
import { PanelSection } from '../PanelSection';
import { requestDevRoute } from '../requestDevRoute';

const POLL_INTERVAL_MS = 1000;

interface SignInSectionProps {
  handle: PreviewHandle;
}

/** Polls, because resending a code does not change the account state. */
function MailRow({
  handle,
  email,
}: SignInSectionProps & { email: string }): ReactElement {
  const [mail, setMail] = useState<SignInMail | null>(null);

  useEffect(() => {
    function loadMail(): void {
      const query = new URLSearchParams({ email });
      requestDevRoute<SignInMail>(`/dev/mail/latest?${query}`).then(setMail);
    }
    loadMail();
    const timer = setInterval(loadMail, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [email]);

  return (
    <PanelRow
      title={mail?.code ?? 'Waiting for the e-mail'}
      description={`Sent to ${email}`}
    >
      {mail && (
        <button
          type="button"
          onClick={() =>
            handle.openUrl(`asterism://sign-in?token=${mail.linkToken}`)
          }
        >
          Open link
        </button>
      )}
    </PanelRow>
  );
}

export function SignInSection({ handle }: SignInSectionProps): ReactElement {
  const { getState, subscribeToState } = handle.services.accountService;
  const { pendingEmail } = useSyncExternalStore(subscribeToState, getState);

  return (
    <PanelSection title="Sign-in code">
      {pendingEmail === null ? (
        <PanelRow
          title="No code requested"
          description="Enter any address in the app; its code appears here"
        />
      ) : (
        <MailRow key={pendingEmail} handle={handle} email={pendingEmail} />
      )}
    </PanelSection>
  );
}
