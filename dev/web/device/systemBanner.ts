const VISIBILITY_TIME_MS = 6_000;

/** Shows what the operating system would: a notification, or the text that the app shared. */
export function showSystemBanner(title: string, body: string, onPress?: () => void) {
  const banner = document.createElement('div');
  banner.className = 'system-banner';
  banner.role = 'alert';
  banner.ariaLabel = 'System banner';
  banner.appendChild(document.createElement('strong')).textContent = title;
  banner.appendChild(document.createElement('span')).textContent = body;
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBILITY_TIME_MS);
}
