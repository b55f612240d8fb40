import {COLORS, FONTS} from 'src/constants';

const SHOWN_MS = 3500;
/** Above the map's talk button, chips and notice. The top is for who is talking. */
const FOOT = 'calc(env(safe-area-inset-bottom) + 232px)';

// It stays in the page, because screen readers announce changes to a region that they already know.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'status');
region.style.cssText = `position: fixed; inset: auto 16px ${FOOT};
  z-index: 10000; display: flex; justify-content: center; pointer-events: none`;

export function showToast(message: string): void {
  const notice = document.createElement('div');
  notice.textContent = message;
  notice.style.cssText = `max-width: 420px; padding: 12px 16px; border-radius: 12px;
    background: ${COLORS.black}; color: ${COLORS.white}; font: 14px/20px ${FONTS.medium};
    overflow-wrap: anywhere; box-shadow: 0 4px 16px #0003`;
  region.replaceChildren(notice);
  setTimeout(() => notice.remove(), SHOWN_MS);
}
