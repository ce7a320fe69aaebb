import type { Invitation } from '../../domain/invite';
import { getMeetingStatus, type Meeting } from '../../domain/meeting';

export type HomeItem = Meeting | Invitation;

const SECTION_TITLES = ['Active', 'Upcoming', 'Past'] as const;
type SectionTitle = (typeof SECTION_TITLES)[number];

export function isInvitation(item: HomeItem): item is Invitation {
  return 'meetingId' in item;
}

function getSectionTitle(item: HomeItem, now: number): SectionTitle {
  if (isInvitation(item)) return item.activatedAt === undefined ? 'Upcoming' : 'Active';
  const status = getMeetingStatus(item, now);
  if (status === 'active') return 'Active';
  return status === 'scheduled' ? 'Upcoming' : 'Past';
}

/** Open meetings are listed soonest first, past ones latest first. Empty sections are omitted. */
export function getHomeSections(
  meetings: Meeting[],
  invitations: Invitation[],
  now: number,
): { title: SectionTitle; data: HomeItem[] }[] {
  const openInvitations = invitations.filter(
    ({ meetingId, status }) => status === 'invited' && !meetings.some(({ id }) => id === meetingId),
  );
  const items = [...meetings, ...openInvitations].sort(
    (first, second) => first.startAt - second.startAt,
  );
  return SECTION_TITLES.map((title) => {
    const data = items.filter((item) => getSectionTitle(item, now) === title);
    return { title, data: title === 'Past' ? data.reverse() : data };
  }).filter(({ data }) => data.length > 0);
}
