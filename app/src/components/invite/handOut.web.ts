import {t} from '@lingui/core/macro';

import {showToast} from 'src/components/indicators/toast';

/** Many desktop browsers have no share sheet. */
export async function shareText(text: string): Promise<void> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return showToast(t`Copied. Paste it in a message to your crew.`);
  }
  await navigator.share({text}).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

let frame: HTMLIFrameElement | undefined;

/** On the web expo-print prints the app's own page, so this one gets a frame. */
export async function printPage(html: string): Promise<void> {
  // The last frame is removed only now, because some browsers read it after `print` returns.
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), {srcdoc: html, inert: true});
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.onload = () => frame?.contentWindow?.print();
  document.body.append(frame);
}
