// Phone browsers still read the frame after `print` has returned.
const KEEP_FRAME_FOR = 60_000;

/** expo-print would print the app itself here, so the page gets its own frame. */
export async function printPage(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  setTimeout(() => frame.remove(), KEEP_FRAME_FOR);
}
