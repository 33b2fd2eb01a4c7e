const BANNER_TIMEOUT_MS = 10_000;

/** Draws what the phone's operating system would show above the app. */
export function showSystemBanner(
  { title, body }: { title: string; body: string },
  onPress: () => void,
): void {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('button');
  banner.className = 'system-banner';
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_TIMEOUT_MS);
}
