import { DEEP_LINK_PREFIX } from '@/navigation/deepLinks';

/** The id with which the server replaces that of a task hidden from the reader. */
export const PRIVATE_TASK_ID = 'private';

const TASK_URL_PATTERN = /^crewline:\/\/tasks\/([\w-]+)/i;
const EXTERNAL_URL_PATTERN = /^(https?|mailto):/i;

export function buildPageUrl(pageId: string, headingSlug?: string): string {
  const pageUrl = `${DEEP_LINK_PREFIX}wiki/${pageId}`;
  // An unbalanced parenthesis would end a Markdown link.
  const encodedSlug = encodeURIComponent(headingSlug ?? '')
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return encodedSlug ? `${pageUrl}?headingSlug=${encodedSlug}` : pageUrl;
}

export function buildTaskLink(taskId: string, title: string): string {
  const label = title.replace(/\s+/g, ' ').replace(/[\\[\]`*_|<&~]/g, '\\$&');
  return `[${label}](${DEEP_LINK_PREFIX}tasks/${taskId})`;
}

export function getLinkedTaskId(url: string): string | undefined {
  return TASK_URL_PATTERN.exec(url)?.[1]?.toLowerCase();
}

export function isAppUrl(url: string): boolean {
  return url.startsWith(DEEP_LINK_PREFIX);
}

export function isOpenableUrl(url: string): boolean {
  return isAppUrl(url) || EXTERNAL_URL_PATTERN.test(url);
}
