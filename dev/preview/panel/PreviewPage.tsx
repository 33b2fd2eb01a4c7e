import { useEffect, useRef, useState, type ReactElement } from 'react';
import iconUrl from '../icon.svg?url';
import type { PreviewHandle } from '../PreviewHandle';
import { CalendarSection } from './sections/CalendarSection';
import { DirectorySection } from './sections/DirectorySection';
import { EntitlementSection } from './sections/EntitlementSection';
import { NetworkSection } from './sections/NetworkSection';
import { PhotosSection } from './sections/PhotosSection';
import { SampleDataSection } from './sections/SampleDataSection';
import { SignInSection } from './sections/SignInSection';
import { StorageSection } from './sections/StorageSection';
import { StoreSection } from './sections/StoreSection';

/** The app at phone size, beside the controls for its stand-ins. */
export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [handle, setHandle] = useState<PreviewHandle | null>(null);

  useEffect(() => {
    const storeHandle = (event: CustomEvent<PreviewHandle>): void =>
      setHandle(event.detail);
    window.addEventListener('previewready', storeHandle);
    return () => window.removeEventListener('previewready', storeHandle);
  }, []);

  function reloadApp(): void {
    setHandle(null);
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main className="preview-page">
      <iframe
        ref={frameRef}
        className="phone-frame"
        title="Asterism"
        src={window.location.href}
      />
      <aside className="panel" aria-label="Preview controls">
        <header>
          <img src={iconUrl} alt="" />
          <div>
            <h1>Asterism</h1>
            <p>The phone app, with browser stand-ins</p>
          </div>
        </header>
        {handle && <SignInSection handle={handle} />}
        <NetworkSection />
        {handle && <EntitlementSection handle={handle} />}
        {handle && <StoreSection handle={handle} />}
        {handle && <PhotosSection handle={handle} />}
        {handle && <DirectorySection handle={handle} />}
        {handle && <SampleDataSection handle={handle} />}
        {handle && <CalendarSection handle={handle} />}
        <StorageSection onErased={reloadApp} />
      </aside>
    </main>
  );
}
