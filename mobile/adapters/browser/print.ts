/** Prints from a hidden frame, because expo-print prints the app's own page in a browser. */
export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = 'Printed page';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  const frameLoad = new Promise((resolve) => frame.addEventListener('load', resolve));
  // Mobile browsers read the frame after print() returns, so it stays until the next print.
  document.querySelector(`iframe[title="${frame.title}"]`)?.remove();
  document.body.append(frame);
  await frameLoad;
  frame.contentWindow?.print();
}
