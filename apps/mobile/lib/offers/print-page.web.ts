/** In a browser expo-print prints the app's own page, so the letter gets a frame to itself. */
export function printPage(html: string): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    srcdoc: html,
    tabIndex: -1,
  });
  frame.setAttribute('sandbox', 'allow-modals allow-same-origin');
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}
