import escapeHtml from 'escape-html';

import { BRAND_COLORS } from '../../../domain/brand';
import { createAppInviteUrl } from '../../../domain/inviteLink';
import type { NoticeSection } from '../../../domain/privacyNotice';
import type { Settings } from '../config';

const STYLES = `
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; }
  body { margin: 0; }
  header { padding: 40px 24px 28px; border-radius: 0 0 30px 30px; text-align: center;
    font-size: 32px; font-weight: 700; background: ${BRAND_COLORS.primary}; color: ${BRAND_COLORS.white}; }
  main { max-width: 520px; margin: 0 auto; padding: 12px 24px 48px; }
  h1 { font-size: 26px; line-height: 1.25; }
  h2 { margin-top: 32px; font-size: 19px; }
  .button { display: block; margin: 12px 0; padding: 14px; border: 2px solid ${BRAND_COLORS.action};
    border-radius: 16px; color: inherit; text-align: center; font-weight: 700; text-decoration: none; }
  .filled { background: ${BRAND_COLORS.action}; color: ${BRAND_COLORS.white}; }`;

function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Nearly</title>
<style>${STYLES}</style>
<header>Nearly</header>
<main><h1>${escapeHtml(title)}</h1>${contentHtml}</main>
</html>`;
}

/** Shown when the link does not open the app. It reads no data, so it can reveal none. */
export function renderInvitePage(inviteToken: string, settings: Settings): string {
  const playStoreUrl = `https://play.google.com/store/apps/details?id=${settings.APP_ID}`;
  return renderPage(
    'You’re invited to meet up',
    `<p>Open Nearly to see the plan and when everyone will be there.</p>
<a class="button filled" href="${escapeHtml(createAppInviteUrl(inviteToken))}">Open Nearly</a>
<h2>New to Nearly?</h2>
<p>Get the app and confirm your number. Your invitation will be waiting.</p>
<a class="button" href="${escapeHtml(settings.APP_STORE_URL)}">Get it for iPhone</a>
<a class="button" href="${escapeHtml(playStoreUrl)}">Get it for Android</a>
<p><a href="../privacy">Privacy</a></p>`,
  );
}

export function renderNoticePage(
  title: string,
  sections: NoticeSection[],
  settings: Settings,
): string {
  const sectionsHtml = sections.flatMap(({ heading, paragraphs }) => [
    `<h2>${escapeHtml(heading)}</h2>`,
    ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
  ]);
  const email = escapeHtml(settings.SUPPORT_EMAIL);
  return renderPage(
    title,
    `${sectionsHtml.join('\n')}
<h2>Contact</h2>
<p>With a question, or to request deletion without the app, write to <a href="mailto:${email}">${email}</a>.</p>`,
  );
}

export function renderNotFoundPage(): string {
  return renderPage('Page not found', '<p>Check that the whole link was copied.</p>');
}
